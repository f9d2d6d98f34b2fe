import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsEntitled } from '../../billing/use-is-entitled';
import { useGeoIp } from '../../geoip/use-geoip';
import { getCityName, getCountryName } from '../../i18n/place-names';
import { useLanguage } from '../../i18n/use-language';
import { isLocationLocked } from '../../locations/location-selection';
import { Flag } from '../../ui/flag';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useConnection } from '../../vpn/use-connection';
import { HomeCard } from './home-card';

function useLocationTexts(): { title: string; subtitle: string } {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { location, isSuggested } = useConnection();
  const { result, verifiedExit } = useGeoIp();
  if (!location) return { title: t('location.noneTitle'), subtitle: t('location.noneSubtitle') };

  const title = getCityName(location.city, language);
  const country = getCountryName(location.countryCode, language);
  // An IPv6 address would take two more lines; Geo IP shows it.
  if (verifiedExit && result && !result.ip.includes(':')) {
    return { title, subtitle: t('location.withAddress', { country, address: result.ip }) };
  }
  return { title, subtitle: isSuggested ? t('location.suggested', { country }) : country };
}

export function LocationCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation(['home', 'geoip', 'locations']);
  const { location } = useConnection();
  const { title, subtitle } = useLocationTexts();
  const isEntitled = useIsEntitled();
  const isLocked = location !== null && isLocationLocked(location, isEntitled);
  const isVerified = useGeoIp().verifiedExit !== null;
  const labelParts = [
    t('location.change'),
    title,
    subtitle,
    isVerified && t('geoip:exitVerified.title'),
    isLocked && t('locations:locked'),
  ];

  return (
    <HomeCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate('/locations')}
      style={!isCompact && styles.tall}
    >
      <Flag countryCode={location?.countryCode ?? ''} size={isCompact ? 'lg' : 'xl'} />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'heading' : 'title'}>{title}</Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </View>
      <View style={styles.indicators}>
        {isVerified && <Icon glyph={BadgeCheck} size="sm" tone="success" />}
        {isLocked && <Icon glyph={Lock} size="sm" tone="warning" />}
        <Icon glyph={ChevronRight} tone="muted" isDirectional />
      </View>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  tall: { paddingVertical: spacing.lg },
  indicators: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginEnd: -spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
