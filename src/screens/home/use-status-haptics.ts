import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useRuntime } from '../../runtime-context';
import type { ConnectionState } from '../../vpn/connection-state';

const FEEDBACK_BY_STATUS: Partial<Record<ConnectionState['status'], NotificationFeedbackType>> = {
  connected: NotificationFeedbackType.Success,
  reconnecting: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function useStatusHaptics(): void {
  const { store } = useRuntime().connection;
  useEffect(
    () =>
      store.subscribe(({ status }, previous) => {
        const feedback = FEEDBACK_BY_STATUS[status];
        if (feedback && status !== previous.status) void notificationAsync(feedback);
      }),
    [store],
  );
}
