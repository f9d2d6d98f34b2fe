import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Shield from 'lucide-react-native/icons/shield';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/use-confirmation';
import { usePreferences, useUpdatePreferences } from '../../preferences/use-preferences';
import { useRuntime } from '../../runtime-context';
import { Group } from '../../ui/group';
import { LinkRow, SwitchRow } from '../../ui/row';
import { useSystemLockdown } from '../../vpn/use-connection';

/** Android leaves blocking to the user, so this row shows its real state and the way to it. */
function LockdownRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { isEnabled, openSystemSettings } = useSystemLockdown();
  const askConfirmation = useConfirmation();
  const state = isEnabled ? 'on' : 'off';

  async function showGuide() {
    const isConfirmed = await askConfirmation({
      title: t('lockdown.title'),
      message: t(`lockdown.${state}.guide`),
      confirmLabel: t('common:openSettings'),
    });
    if (isConfirmed) await openSystemSettings();
  }

  return (
    <LinkRow
      icon={isEnabled ? Lock : LockOpen}
      tone={isEnabled ? 'success' : 'warning'}
      title={t('lockdown.title')}
      subtitle={t(`lockdown.${state}.subtitle`)}
      onPress={showGuide}
    />
  );
}

export function ProtectionGroup() {
  const { t } = useTranslation('settings');
  const { notifications } = useRuntime().services;
  const preferences = usePreferences((current) => current);
  const updatePreferences = useUpdatePreferences();
  const lockdown = useSystemLockdown();

  function setAutoConnect(autoConnectUntrusted: boolean) {
    updatePreferences({ autoConnectUntrusted });
    if (autoConnectUntrusted) void notifications.requestPermission();
  }

  return (
    <Group title={t('protection')}>
      <SwitchRow
        icon={Shield}
        title={t('killSwitch.title')}
        subtitle={t(lockdown.isRequired ? 'killSwitch.reconnects' : 'killSwitch.blocks')}
        isOn={preferences.killSwitch}
        onToggle={(killSwitch) => updatePreferences({ killSwitch })}
      />
      {lockdown.isRequired && (preferences.killSwitch || lockdown.isEnabled) && <LockdownRow />}
      <SwitchRow
        icon={Wifi}
        title={t('autoConnect.title')}
        subtitle={t('autoConnect.subtitle')}
        isOn={preferences.autoConnectUntrusted}
        onToggle={setAutoConnect}
      />
      <LinkRow
        icon={HouseWifi}
        title={t('trustedNetworks.title')}
        onPress={() => router.navigate('/trusted-networks')}
      />
      <SwitchRow
        icon={Ban}
        title={t('blockTrackers.title')}
        subtitle={t('blockTrackers.subtitle')}
        isOn={preferences.blockTrackers}
        onToggle={(blockTrackers) => updatePreferences({ blockTrackers })}
      />
    </Group>
  );
}
