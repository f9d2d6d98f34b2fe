import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PROTECTION_STYLES } from '../../components/protection-style';
import { useGeoIp } from '../../geoip/use-geoip';
import { isolateLeftToRight } from '../../i18n/direction-marks';
import { useLanguage } from '../../i18n/use-language';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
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

function Address({ address }: { address: string }) {
  const isIpv6 = address.includes(':');
  return (
    <Text
      variant={isIpv6 ? 'title' : 'display'}
      align="center"
      numberOfLines={isIpv6 ? undefined : 1}
      adjustsFontSizeToFit={!isIpv6}
      maxFontSizeMultiplier={isIpv6 ? undefined : FIXED_TEXT_MAX_SCALE}
      style={styles.address}
    >
      {isolateLeftToRight(address, useLanguage())}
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
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  address: { alignSelf: 'stretch' },
});
