import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTrustedNetworks } from '../network/use-trusted-networks';
import { showToast } from '../ui/toast';
import { useConfirmation } from './use-confirmation';

/** Returns the function that trusts the current Wi-Fi and resolves to whether it succeeded. */
export function useTrustNetwork(): () => Promise<boolean> {
  const { t } = useTranslation('settings');
  const askConfirmation = useConfirmation();
  const { currentSsid, trustCurrentNetwork } = useTrustedNetworks();

  return async () => {
    // Google Play requires this disclosure before the system asks for background location.
    if (Platform.OS === 'android' && currentSsid === null) {
      const isAccepted = await askConfirmation({
        title: t('trustedNetworks.disclosure.title'),
        message: t('trustedNetworks.disclosure.message'),
        confirmLabel: t('trustedNetworks.disclosure.confirm'),
      });
      if (!isAccepted) return false;
    }
    const result = await trustCurrentNetwork();
    showToast(t(`trustedNetworks.result.${result}`), result === 'trusted' ? 'success' : 'danger');
    return result === 'trusted';
  };
}
