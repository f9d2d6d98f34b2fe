import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/notice';
import type { Checkout } from './use-checkout';
import { useKillSwitchHint } from './use-kill-switch-hint';

const WAITING = { icon: Clock, tone: 'warning' } as const;
const FAILURE = { icon: CircleAlert, tone: 'danger' } as const;
const INFORMATION = { icon: Info, tone: 'accent' } as const;

const NOTICE_STYLES = {
  pending: WAITING,
  activationDelayed: WAITING,
  purchaseFailed: FAILURE,
  storeUnreachable: FAILURE,
  receiptRefused: FAILURE,
  restoreFailed: FAILURE,
  nothingToRestore: INFORMATION,
  expired: INFORMATION,
};

export function CheckoutNotice({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('billing');
  const hint = useKillSwitchHint();
  const { outcome, selectedPlan } = checkout;

  // The prices can come from a cache while no purchase could reach the store.
  if (hint && selectedPlan) {
    return (
      <Notice
        {...FAILURE}
        title={t('outcomes.storeUnreachable.title')}
        message={hint.message}
        actions={[hint.action]}
      />
    );
  }
  if (!outcome || outcome === 'cancelled' || outcome === 'activated') return null;
  return (
    <Notice
      {...NOTICE_STYLES[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`)}
    />
  );
}
