import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCityName, getCountryName } from '../../i18n/place-names';
import { useLanguage } from '../../i18n/use-language';
import type { ServerLocation } from '../../locations/locations-query';
import { IconDisc } from '../../ui/icon';
import { useIsLargeText } from '../../ui/layout';
import { RadioRow } from '../../ui/row';
import { applyOpacity, colors, radius, sizes } from '../../ui/theme';

type Props = { location: ServerLocation; isSelected: boolean; onSelect: () => void };

export function SuggestedRow({ location, isSelected, onSelect }: Props) {
  const { t } = useTranslation('locations');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const city = getCityName(location.city, language);
  const country = getCountryName(location.countryCode, language);
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <RadioRow
        title={t('suggested')}
        subtitle={t('cityAndCountry', { city, country })}
        leading={!isLargeText && <IconDisc glyph={Zap} />}
        isSelected={isSelected}
        onPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: applyOpacity(colors.accent, 'outline'),
    backgroundColor: applyOpacity(colors.accent, 'faint'),
  },
});
