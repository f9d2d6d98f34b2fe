import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openPaywallForLocation } from '../../components/open-paywall';
import { useConfirmation } from '../../components/use-confirmation';
import { useLocations } from '../../locations/use-locations';
import { showToast } from '../../ui/toast';
import type { ActionResult } from '../../vpn/connection-actions';
import type { NoticeAction } from '../../vpn/home-notice';
import { useConnectionActions, useSystemLockdown } from '../../vpn/use-connection';

export type HomeSheet = 'pause' | 'autoConnect';
export type HomeActions = Record<NoticeAction, () => void>;

/** Binds each connection action to the screen, sheet or message that follows it. */
export function useHomeActions(openSheet: (sheet: HomeSheet) => void): HomeActions {
  const { t } = useTranslation('home');
  const actions = useConnectionActions();
  const askConfirmation = useConfirmation();
  const { openSystemSettings } = useSystemLockdown();
  const { refresh: reloadLocations } = useLocations();

  function showResult(result: ActionResult) {
    if (result.type === 'openPaywall') openPaywallForLocation(result.locationId);
    if (result.type === 'askAutoConnectChoice') openSheet('autoConnect');
    if (result.type === 'failed') showToast(t(`failure.${result.reason}`), 'danger');
  }

  async function renewWithoutKillSwitch() {
    const isConfirmed = await askConfirmation({
      title: t('liftKillSwitch.title'),
      message: t('liftKillSwitch.message'),
      confirmLabel: t('liftKillSwitch.confirm'),
    });
    if (isConfirmed) actions.renewWithoutKillSwitch();
  }

  return {
    connect: () => actions.connect().then(showResult),
    disconnect: () => showResult(actions.disconnect()),
    pause: () => openSheet('pause'),
    requestPermission: () => actions.requestPermission().then(showResult),
    chooseLocation: () => router.navigate('/locations'),
    connectToFreeLocation: () => actions.connectTo(null).then(showResult),
    acceptSuggested: () => showResult(actions.selectLocation(null)),
    renewSubscription: () => router.navigate('/paywall?reason=lapse'),
    applySettings: () => actions.applySettings(),
    renewWithoutKillSwitch,
    openSystemSettings,
    reloadLocations,
  };
}
