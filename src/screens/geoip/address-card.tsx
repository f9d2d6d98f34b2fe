import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PROTECTION_STYLES } from '../../components/protection-style';
import { useGeoIp } from '../../geoip/use-geoip';
import { isolateLeftToRight } from '../../i18n/direction-marks';
import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useIsNarrow } from '../../ui/layout';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import {
  applyOpacity,
  colors,
  FIXED_TEXT_MAX_SCALE,
  radius,
  spacing,
  typography,
} from '../../ui/theme';

/** An IPv6 address of six or more groups breaks after the fourth, not inside a group. */
const LINE_PATTERN = /^(?:[^:]*:){4}(?=.*:)|.+/g;

function Address({ address }: { address: string }) {
  const language = useLanguage();
  const ipv4Variant = useIsNarrow() ? 'sheetTitle' : 'display';
  const lines = address.match(LINE_PATTERN) ?? [];
  return (
    <Text
      variant={address.includes(':') ? 'title' : ipv4Variant}
      align="center"
      numberOfLines={lines.length}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      style={styles.address}
    >
      {lines.map((line) => isolateLeftToRight(line, language)).join('\n')}
    </Text>
  );
}

export function AddressCard() {
  const { t } = useTranslation('geoip');
  const { protection, status, result } = useGeoIp();
  const { tone, icon } = PROTECTION_STYLES[protection];
  const isWaiting = status === 'waiting';
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={[applyOpacity(colors[tone], 'tint'), applyOpacity(colors[tone], 'none')]}
        style={StyleSheet.absoluteFill}
      />
      <Icon glyph={icon} tone={tone} size="hero" />
      <Badge label={t(`protection.${protection}`)} tone={tone} />
      {!isWaiting &&
        (result ? (
          <Address address={result.ip} />
        ) : (
          <SkeletonBlock width="70%" height={typography.display.lineHeight} />
        ))}
      <Text variant="caption" tone="secondary" align="center">
        {t(isWaiting ? 'waitingCaption' : 'addressCaption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  address: { alignSelf: 'stretch' },
});
