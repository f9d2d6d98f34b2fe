import { QueryObserver } from '@tanstack/react-query';

import { i18n } from '../i18n/i18n';
import type { AppStores } from '../stores';
import { getEndDate, getEntitlementQuery } from './entitlement';

const NOTIFICATION_ID = 'subscriptionEnded';

/**
 * Keeps a notification scheduled for the end of a subscription that will not renew, because the
 * gateway then ends the tunnel even if the app is closed. Returns the functions that unsubscribe.
 */
export function watchEndDate({ api, queryClient, services }: AppStores): (() => void)[] {
  const observer = new QueryObserver(queryClient, { ...getEntitlementQuery(api), enabled: false });

  async function updateReminder(): Promise<void> {
    const { data } = observer.getCurrentResult();
    const endsAt = data && getEndDate(data);
    if (!endsAt || endsAt <= Date.now()) return services.notifications.cancel(NOTIFICATION_ID);
    return services.notifications.schedule({
      id: NOTIFICATION_ID,
      title: i18n.t('endNotification.title', { ns: 'billing' }),
      body: i18n.t('endNotification.body', { ns: 'billing' }),
      at: endsAt,
    });
  }

  void updateReminder();
  i18n.on('languageChanged', updateReminder);

  return [() => i18n.off('languageChanged', updateReminder), observer.subscribe(updateReminder)];
}
