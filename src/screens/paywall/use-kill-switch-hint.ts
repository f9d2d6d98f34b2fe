import { useTranslation } from 'react-i18next';

import { useConnectionActions, useHomeNotice } from '../../vpn/use-connection';

/** After a lapse the kill switch blocks the store too. Null while it does not. */
export function useKillSwitchHint() {
  const { t } = useTranslation('billing');
  const { connectTo } = useConnectionActions();
  const notice = useHomeNotice();
  if (notice?.kind !== 'subscriptionLapsed' || !notice.isTrafficBlocked) return null;
  return {
    message: t('blockedByKillSwitch'),
    action: { label: t('useFreeLocation'), onPress: () => void connectTo(null) },
  };
}
