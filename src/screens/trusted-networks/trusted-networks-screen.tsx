import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useTrustNetwork } from '../../components/use-trust-network';
import { useTrustedNetworks } from '../../network/use-trusted-networks';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Screen, ScreenContent } from '../../ui/screen';
import { Text } from '../../ui/text';

function AddNetworkFooter() {
  const { t } = useTranslation('settings', { keyPrefix: 'trustedNetworks' });
  const { currentSsid, isOnWifi, canTrustCurrentNetwork } = useTrustedNetworks();
  const trustNetwork = useTrustNetwork();

  function getCaption(): string {
    if (!isOnWifi) return t('result.notOnWifi');
    if (!canTrustCurrentNetwork) return t('alreadyTrusted');
    return currentSsid === null ? t('onUnnamedWifi') : t('onWifi', { ssid: currentSsid });
  }

  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        {getCaption()}
      </Text>
      <Button
        icon={Plus}
        label={t('add')}
        disabled={!canTrustCurrentNetwork}
        onPress={trustNetwork}
      />
    </>
  );
}

export function TrustedNetworksScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'trustedNetworks' });
  const { trustedSsids, currentSsid, removeTrustedNetwork } = useTrustedNetworks();
  return (
    <Screen title={t('title')} footer={<AddNetworkFooter />}>
      <ScreenContent>
        {trustedSsids.length === 0 ? (
          <EmptyState
            illustration="noTrustedNetworks"
            title={t('empty')}
            message={t('explanation')}
          />
        ) : (
          <Group footer={t('explanation')}>
            {trustedSsids.map((ssid) => (
              <Row
                key={ssid}
                icon={Wifi}
                title={ssid}
                subtitle={ssid === currentSsid ? t('current') : undefined}
                trailing={
                  <IconButton
                    isInline
                    icon={Trash}
                    label={t('remove', { ssid })}
                    onPress={() => removeTrustedNetwork(ssid)}
                  />
                }
              />
            ))}
          </Group>
        )}
      </ScreenContent>
    </Screen>
  );
}
