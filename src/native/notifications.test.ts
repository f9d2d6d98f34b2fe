import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const NOW = Date.UTC(2030, 0, 1);
const REMINDER = { id: 'pause-end', title: 'Pause ended', body: 'Open Duskway to reconnect.' };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it('schedules under the given id, so that a repeat replaces it', async () => {
  await notifications.schedule({ ...REMINDER, at: NOW + 60_000 });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'pause-end',
    trigger: { type: 'date', date: NOW + 60_000 },
  });
});

it('moves a past date into the future, which iOS requires', async () => {
  await notifications.schedule({ ...REMINDER, at: NOW - 60_000 });

  const { trigger } = Notifications.scheduleNotificationAsync.mock.lastCall[0];
  expect(trigger.date).toBeGreaterThan(NOW + 1_000);
});

it('obtains provisional permission on iOS, which shows no dialog', async () => {
  await notifications.schedule({ ...REMINDER, at: NOW + 60_000 });

  expect(Notifications.requestPermissionsAsync.mock.lastCall[0].ios.allowProvisional).toBe(true);
});
