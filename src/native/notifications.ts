import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '../services';

/** The Android channel that modules/ikev2-vpn creates with a translated name. */
const REMINDER_CHANNEL_ID = 'reminders';
/** iOS truncates a trigger date to seconds and rejects one that is not in the future. */
const MINIMUM_DELAY_MS = 2_000;
const IOS_OPTIONS = { allowAlert: true, allowSound: true, allowBadge: false };

/** Local notifications only: requesting a push token would contact a third party. */
export const notifications: NotificationService = {
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync({ ios: IOS_OPTIONS });
    return granted;
  },
  async schedule({ id, title, body, at }) {
    if (Platform.OS === 'ios') {
      // Shows no dialog, and permits quiet delivery until the user has decided.
      await Notifications.requestPermissionsAsync({
        ios: { ...IOS_OPTIONS, allowProvisional: true },
      });
    }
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
