import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';

import { respondWithError } from '../../test/fake-api';
import { FRANKFURT } from '../../test/locations';
import { advanceTime, createOnboardedDevice, type TestDevice } from '../../test/test-device';

const COUNTS_ROUTE = 'POST /analytics/counts';
const CRASHES_ROUTE = 'POST /analytics/crashes';

const systemErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(systemErrorHandler);

let device: TestDevice;
let countUploads: Record<string, number>[];

beforeEach(async () => {
  device = await createOnboardedDevice({ preferences: { analyticsEnabled: true } });
  countUploads = [];
  device.api.handlers[COUNTS_ROUTE] = async (request) => {
    const { counts } = await request.json();
    countUploads.push(Object.fromEntries(counts.map(({ event, count }) => [event, count])));
    return new Response(null, { status: 204 });
  };
  device.api.handlers[CRASHES_ROUTE] = () => new Response(null, { status: 204 });
});

async function reopenAfter(durationMs: number): Promise<void> {
  await advanceTime(durationMs);
  await device.returnToForeground();
}

async function readStoredQueue() {
  return JSON.parse(await AsyncStorage.getItem('analytics')).state;
}

async function recordEventAndCrash(): Promise<void> {
  device.runtime.analytics.countEvent('paywall_viewed');
  await device.runtime.analytics.recordCrash(new Error('Render failed'));
}

describe('counts', () => {
  it('uploads the totals when the app is opened a day later', async () => {
    await device.setPreferences({ selectedServerId: FRANKFURT.id });
    await device.connect();
    await device.returnToForeground();

    await reopenAfter(millisecondsInDay);

    expect(countUploads).toEqual([{ app_opened: 1, location_changed: 1, connect_succeeded: 1 }]);
  });

  it('counts a failed connection', async () => {
    await device.setPreferences({ killSwitch: false });
    device.vpn.getGatewayResponse = () => 'drop';
    await device.connect();
    await advanceTime(60_000);
    expect((await readStoredQueue()).counts).toEqual({ connect_failed: 1 });
  });

  it('uploads at most once a day, also across a relaunch', async () => {
    await device.returnToForeground();
    await reopenAfter(millisecondsInDay);

    await reopenAfter(millisecondsInDay - 60_000);
    await device.launch();

    expect(countUploads).toEqual([{ app_opened: 1 }]);
  });

  it('does not upload a due total when the tunnel connects or disconnects', async () => {
    await device.returnToForeground();
    await advanceTime(millisecondsInDay);

    await device.actions.connect();
    await device.returnToForeground();
    await advanceTime(60_000);
    await device.actions.disconnect();
    await advanceTime(60_000);
    expect(countUploads).toEqual([]);

    await device.returnToForeground();
    expect(countUploads).toHaveLength(1);
  });

  it('adds the counts of a failed upload to the next day', async () => {
    await device.returnToForeground();
    device.api.interceptor = () => respondWithError(503, 'unavailable');
    await reopenAfter(millisecondsInDay);
    device.api.interceptor = null;

    await reopenAfter(millisecondsInDay);

    expect(countUploads).toEqual([{ app_opened: 2 }]);
  });
});

describe('crash reports', () => {
  it('stores a scrubbed report before the previous handler ends the app', async () => {
    const storedQueue = new Promise((resolve) =>
      systemErrorHandler.mockImplementationOnce(() => resolve(readStoredQueue())),
    );
    const { password } = device.runtime.credentialStore.getState().credential;

    ErrorUtils.reportFatalError(new Error(`Refused ${password} for me@inbox.example`));

    expect((await storedQueue).crashReports).toEqual([
      expect.stringContaining('Error: Refused <private> for <email>'),
    ]);
  });

  it('uploads a report once, at a later launch', async () => {
    await recordEventAndCrash();
    await device.returnToForeground();
    expect(device.api.countRequests(CRASHES_ROUTE)).toBe(0);

    await device.launch();
    await device.launch();

    expect(device.api.countRequests(CRASHES_ROUTE)).toBe(1);
  });

  it("sends a form that Expo's fetch can encode", async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    await recordEventAndCrash();
    await device.launch();

    const { body } = await convertFormDataAsync(append.mock.contexts[0]);

    expect(Buffer.from(body).toString()).toMatch(
      /name="platform"\s+ios.*name="appVersion"\s+\d+\.\d+\.\d+.*name="report"\s+Error: Render failed/s,
    );
    append.mockRestore();
  });

  it('keeps a report whose upload failed', async () => {
    await recordEventAndCrash();
    device.api.interceptor = () => respondWithError(503, 'unavailable');
    await device.launch();
    expect((await readStoredQueue()).crashReports).toHaveLength(1);
  });

  it('keeps the five newest reports', async () => {
    for (let index = 0; index < 7; index++) {
      await device.runtime.analytics.recordCrash(new Error(`Crash ${index}`));
    }
    const { crashReports } = await readStoredQueue();
    expect(crashReports.map((report) => report.match(/Crash (\d)/)[1]).join()).toBe('2,3,4,5,6');
  });
});

describe('consent', () => {
  const emptyQueue = { counts: {}, periodStartedAt: null, crashReports: [] };

  it('collects nothing while the switch is off', async () => {
    await device.setPreferences({ analyticsEnabled: false });
    await recordEventAndCrash();
    await device.connect();
    expect(await readStoredQueue()).toEqual(emptyQueue);
  });

  it('discards the queue when the switch is turned off', async () => {
    await recordEventAndCrash();
    expect(await readStoredQueue()).not.toEqual(emptyQueue);

    await device.setPreferences({ analyticsEnabled: false });

    expect(await readStoredQueue()).toEqual(emptyQueue);
  });
});
