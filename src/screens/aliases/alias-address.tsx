import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '../../i18n/direction-marks';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { maxFontScales, type Tone } from '../../ui/theme';

type Props = { address: string; tone: Tone; isProminent?: boolean };

/** Reads left to right in every language. When it does not fit, it wraps before the @. */
export function AliasAddress({ address, tone, isProminent }: Props) {
  const language = useLanguage();
  return (
    <View style={[styles.address, { direction: 'ltr' }, isProminent && styles.centered]}>
      {address.split(/(?=@)/).map((part) => (
        <Text
          key={part}
          variant={isProminent ? 'heading' : 'body'}
          tone={tone}
          maxFontSizeMultiplier={maxFontScales.title}
          style={styles.part}
        >
          {isolateLeftToRight(part, language)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  part: { maxWidth: '100%' },
});
