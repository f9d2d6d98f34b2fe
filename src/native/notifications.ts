import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../services';

/** The Android channel that modules/ikev2-vpn creates with a translated name. */
const REMINDER_CHANNEL_ID = 'reminders';
/** iOS truncates a trigger date to seconds and rejects one that is not in the future. */
const MINIMUM_DELAY_MS = 2_000;

/** Local notifications only: requesting a push token would contact a third party. */
export const notifications: NotificationService = {
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return granted;
  },
  async schedule({ id, title, body, at }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at, Date.now() + MINIMUM_DELAY_MS),
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
