import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon } from './icon';
import { colors, iconSizes, radius } from './theme';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- `import` adds 265 modules.
const SVG_BY_COUNTRY_CODE: Record<string, string> = require('country-flag-icons/string/1x1');

type Props = { countryCode: string; size?: 'md' | 'lg' | 'xl' };

export function Flag({ countryCode, size = 'lg' }: Props) {
  const svg = SVG_BY_COUNTRY_CODE[countryCode];
  const diameter = iconSizes[size];
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      {svg ? (
        <SvgXml xml={svg} width={diameter} height={diameter} />
      ) : (
        <Icon glyph={Globe} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.surfaceRaised,
  },
});
