import { focusManager } from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';

import { i18n } from '../i18n/i18n';
import type { AppStores } from '../stores';
import type { ConnectionController } from './connection-controller';

type ReminderId = 'pauseEnded' | 'credentialExpiring';

/** Keeps the connection's local notifications scheduled. Returns the functions that unsubscribe. */
export function watchReminders(stores: AppStores, { store }: ConnectionController): (() => void)[] {
  const { notifications, vpn } = stores.services;
  let hasRequestedPermission = false;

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

  /** Once per launch: Android reports the end of the request as a return to the foreground. */
  async function requestPermissionOnce(): Promise<void> {
    if (hasRequestedPermission) return;
    hasRequestedPermission = true;
    if (await notifications.requestPermission()) await updateReminders();
  }

  /** Asks when the user comes back to a running tunnel, so that no dialog covers a connect. */
  function handleAppOpened(): void {
    if (store.getState().status === 'connected') void requestPermissionOnce();
  }

  void updateReminders();
  handleAppOpened();
  i18n.on('languageChanged', updateReminders);

  return [
    () => i18n.off('languageChanged', updateReminders),
    stores.credentialStore.subscribe(updateReminders),
    focusManager.subscribe((isFocused) => {
      if (isFocused) handleAppOpened();
    }),
    store.subscribe(({ pausedUntil }, previous) => {
      if (pausedUntil === previous.pausedUntil) return;
      void updateReminders();
      if (pausedUntil !== null) void requestPermissionOnce();
    }),
  ];
}
