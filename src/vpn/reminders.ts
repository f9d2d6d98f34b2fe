import { millisecondsInWeek } from 'date-fns/constants';

import { i18n } from '../i18n/i18n';
import type { AppStores } from '../stores';
import type { ConnectionController } from './connection-controller';

type ReminderId = 'pauseEnded' | 'credentialExpiring';

/** Keeps the connection's local notifications scheduled. Returns the functions that unsubscribe. */
export function watchReminders(stores: AppStores, { store }: ConnectionController): (() => void)[] {
  const { notifications, vpn } = stores.services;

  async function setReminder(id: ReminderId, at: number | null): Promise<void> {
    if (at === null || at <= Date.now()) return notifications.cancel(id);
    const title = i18n.t(`${id}.title`, { ns: 'notifications' });
    const body = i18n.t(`${id}.body`, { ns: 'notifications' });
    return notifications.schedule({ id, title, body, at });
  }

  async function updateReminders(): Promise<void> {
    const { credential } = stores.credentialStore.getState();
    const warnAt = credential && Date.parse(credential.expiresAt) - millisecondsInWeek;
    // Scheduling can be refused without permission; it is repeated once that is granted.
    await Promise.allSettled([
      setReminder('pauseEnded', vpn.resumesInBackground ? null : store.getState().pausedUntil),
      setReminder('credentialExpiring', warnAt),
    ]);
  }

  /** The system stops showing its dialog once the user has decided. */
  async function requestPermissionAndUpdate(): Promise<void> {
    await updateReminders();
    if (await notifications.requestPermission()) await updateReminders();
  }

  void updateReminders();
  i18n.on('languageChanged', updateReminders);

  return [
    () => i18n.off('languageChanged', updateReminders),
    stores.credentialStore.subscribe(updateReminders),
    store.subscribe(({ status, pausedUntil }, previous) => {
      // From the first connection on, an expired credential can block the user's traffic.
      const hasConnected = status === 'connected' && previous.status === 'connecting';
      if (hasConnected || (pausedUntil && !previous.pausedUntil)) void requestPermissionAndUpdate();
      else if (pausedUntil !== previous.pausedUntil) void updateReminders();
    }),
  ];
}
