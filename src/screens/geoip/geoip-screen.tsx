import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { openBrowserAsync } from 'expo-web-browser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useGeoIp } from '../../geoip/use-geoip';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { AddressCard } from './address-card';
import { ExitMismatchNotice, LookupDetails, VerifiedExitRow } from './lookup-details';

/** The database's licence, CC BY 4.0, requires this link. */
const ATTRIBUTION_URL = 'https://db-ip.com';

function LookupAge({ checkedAt }: { checkedAt: number }) {
  const { t } = useTranslation('geoip');
  const minutes = differenceInMinutes(useNow(), checkedAt);
  return (
    <Text variant="caption" tone="muted" align="center">
      {minutes < 1 ? t('checkedNow') : t('checkedMinutesAgo', { count: minutes })}
    </Text>
  );
}

export function GeoIpScreen() {
  const { t } = useTranslation(['geoip', 'common']);
  const { status, checkedAt, isRefreshing, refresh } = useGeoIp();

  if (status === 'failed') {
    return (
      <Screen title={t('title')} footer={<Button label={t('common:retry')} onPress={refresh} />}>
        <ScreenContent>
          <EmptyState
            illustration="lookupFailed"
            title={t('failed.title')}
            message={t('failed.message')}
          />
        </ScreenContent>
      </Screen>
    );
  }

  const footer = (
    <>
      {checkedAt !== null && <LookupAge checkedAt={checkedAt} />}
      <Button
        icon={RefreshCw}
        label={t('refresh')}
        isBusy={isRefreshing}
        disabled={status === 'waiting'}
        onPress={refresh}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <ScreenContent>
        <ExitMismatchNotice />
        <AddressCard />
        <LookupDetails />
        <VerifiedExitRow />
        <TextButton
          role="link"
          variant="caption"
          tone="muted"
          label={t('attribution')}
          onPress={() => openBrowserAsync(ATTRIBUTION_URL)}
        />
      </ScreenContent>
    </Screen>
  );
}
