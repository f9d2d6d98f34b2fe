import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Server from 'lucide-react-native/icons/server';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useGeoIp } from '../../geoip/use-geoip';
import { getCityName, getCountryName } from '../../i18n/place-names';
import { useLanguage } from '../../i18n/use-language';
import { Flag } from '../../ui/flag';
import { Group } from '../../ui/group';
import { useIsLargeText } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';

/** The API's country code for an address that is not in its database. */
const UNKNOWN_COUNTRY_CODE = 'ZZ';

export function ExitMismatchNotice() {
  const { t } = useTranslation(['geoip', 'home']);
  if (!useGeoIp().hasExitMismatch) return null;
  return (
    <Notice
      icon={ShieldAlert}
      tone="danger"
      title={t('exitMismatch.title')}
      message={t('exitMismatch.message')}
      actions={[
        { label: t('home:actions.chooseLocation'), onPress: () => router.navigate('/locations') },
      ]}
    />
  );
}

export function VerifiedExitRow() {
  const { t } = useTranslation('geoip');
  const language = useLanguage();
  const { verifiedExit } = useGeoIp();
  if (!verifiedExit) return null;
  return (
    <Group>
      <Row
        icon={BadgeCheck}
        tone="success"
        title={t('exitVerified.title')}
        subtitle={t('exitVerified.message', { city: getCityName(verifiedExit.city, language) })}
      />
    </Group>
  );
}

export function LookupDetails() {
  const { t } = useTranslation('geoip');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { result } = useGeoIp();
  if (!result) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  }

  const { countryCode, city, isp } = result;
  const isCountryKnown = countryCode !== UNKNOWN_COUNTRY_CODE;
  return (
    <Group title={t('visibleToWebsites')}>
      <Row
        leading={!isLargeText && <Flag countryCode={countryCode} size="md" />}
        title={t('country')}
        value={isCountryKnown ? getCountryName(countryCode, language) : t('unknown')}
      />
      <Row
        icon={MapPin}
        title={t('city')}
        value={city ? getCityName(city, language) : t('unknown')}
      />
      <Row icon={Server} title={t('provider')} value={isp ?? t('unknown')} />
    </Group>
  );
}
