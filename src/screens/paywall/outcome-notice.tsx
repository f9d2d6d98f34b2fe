import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { BillingOutcome } from '../../billing/purchases';
import { Notice } from '../../ui/notice';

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

export function OutcomeNotice({ outcome }: { outcome?: BillingOutcome | 'cancelled' }) {
  const { t } = useTranslation('billing');
  if (!outcome || outcome === 'cancelled' || outcome === 'activated') return null;
  return (
    <Notice
      {...NOTICE_STYLES[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`)}
    />
  );
}
