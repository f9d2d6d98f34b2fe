import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocationEntry } from '../../locations/location-search';
import { Flag } from '../../ui/flag';
import { Icon } from '../../ui/icon';
import { useIsLargeText, useIsNarrow } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { RadioRow } from '../../ui/row';
import { applyOpacity, colors, radius, sizes, spacing, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const MODERATE_LOAD = 55;
const HIGH_LOAD = 80;

function getLoadTone(load: number): Tone {
  if (load >= HIGH_LOAD) return 'danger';
  return load >= MODERATE_LOAD ? 'warning' : 'success';
}

function SelectableFlag({ countryCode, isSelected }: { countryCode: string; isSelected: boolean }) {
  return (
    <View>
      <Flag countryCode={countryCode} />
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon glyph={Check} size="xs" tone="onAccent" />
        </View>
      )}
    </View>
  );
}

type Props = {
  entry: LocationEntry;
  isSelected: boolean;
  isLocked: boolean;
  isFavourite: boolean;
  onSelect: () => void;
  onToggleFavourite: () => void;
};

export function LocationRow({
  entry,
  isSelected,
  isLocked,
  isFavourite,
  onSelect,
  onToggleFavourite,
}: Props) {
  const { t } = useTranslation('locations');
  const { location, countryName: country, cityName: city } = entry;
  const loadRatio = location.load / 100;
  const label = t('rowLabel', { city, country, load: loadRatio });
  // The country's name needs the width, so the indicators, and then the flag, move below it.
  const isFlagBelow = useIsLargeText();
  const areIndicatorsBelow = useIsNarrow() || isFlagBelow;

  const flag = <SelectableFlag countryCode={location.countryCode} isSelected={isSelected} />;
  const indicators = (
    <View style={styles.indicators}>
      {isLocked && <Icon glyph={Lock} size="xs" tone="muted" />}
      <Meter ratio={loadRatio} width={sizes.loadBar} tone={getLoadTone(location.load)} />
      {isFlagBelow && flag}
    </View>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.choice}>
        <RadioRow
          title={country}
          subtitle={city}
          label={isLocked ? `${label}, ${t('locked')}` : label}
          isSelected={isSelected}
          onPress={onSelect}
          leading={!isFlagBelow && flag}
          detail={areIndicatorsBelow && indicators}
          trailing={!areIndicatorsBelow && indicators}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-label={t('favouriteLabel', { city })}
        aria-checked={isFavourite}
        onPress={onToggleFavourite}
        style={styles.star}
      >
        <Icon
          glyph={Star}
          size="sm"
          tone={isFavourite ? 'warning' : 'muted'}
          isFilled={isFavourite}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: applyOpacity(colors.accent, 'faint') },
  choice: { flex: 1 },
  checkMark: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radius.round,
    borderWidth: sizes.ring,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginStart: 'auto' },
  star: { alignItems: 'center', justifyContent: 'center', marginStart: -spacing.md },
});
