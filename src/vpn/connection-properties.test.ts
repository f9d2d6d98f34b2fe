import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { neverRespond, respondWithPortalPage } from '../../test/fake-api';
import { CELLULAR, createWifi, OFFLINE } from '../../test/fake-services';
import { FRANKFURT, LOCATIONS, PARIS } from '../../test/locations';
import { advanceTime, createConnectedDevice, type TestDevice } from '../../test/test-device';

type Step = (device: TestDevice) => unknown;

/** Events that must never lift the kill switch. */
const NEUTRAL_STEPS: Record<string, Step> = {
  goOffline: (device) => device.network.setState(OFFLINE),
  joinCellular: (device) => device.network.setState(CELLULAR),
  joinHome: (device) => device.network.setState(createWifi('Home')),
  joinCafe: (device) => device.network.setState(createWifi('Cafe')),
  dropTunnel: ({ vpn }) => vpn.dropTunnel(),
  dropPackets: ({ vpn }) => (vpn.getGatewayResponse = () => 'drop'),
  acceptEveryone: ({ vpn }) => (vpn.getGatewayResponse = () => 'accept'),
  restoreGateway: ({ vpn, api }) => (vpn.getGatewayResponse = (end) => api.authenticate(end)),
  revokeCredentials: ({ api }) => api.expiryByUsername.clear(),
  deleteDevice: ({ api }) => api.tokensByDeviceId.clear(),
  toggleSubscription: ({ api }) => (api.isSubscribed = !api.isSubscribed),
  removeLocations: ({ api }) => (api.locations = [FRANKFURT]),
  restoreLocations: ({ api }) => (api.locations = LOCATIONS),
  stallApi: ({ api }) => (api.interceptor = neverRespond),
  interceptApi: ({ api }) => (api.interceptor = respondWithPortalPage),
  restoreApi: ({ api }) => (api.interceptor = null),
  failOperations: ({ vpn }) => (vpn.failsOperations = true),
  restoreOperations: ({ vpn }) => (vpn.failsOperations = false),
  skipHalfYear: () => jest.setSystemTime(Date.now() + 183 * 86_400_000),
  relaunch: (device) => device.launch(),
  loseSecureStorage: (device) => (device.secureStorage.items.clear(), device.launch()),
  loseSavedConnection: (device) =>
    AsyncStorage.removeItem('connection').then(() => device.launch()),
  returnToForeground: (device) => device.returnToForeground(),
  connect: ({ actions }) => void actions.connect(),
  selectFree: ({ actions }) => actions.selectLocation(FRANKFURT.id),
  selectPremium: ({ actions }) => actions.selectLocation(PARIS.id),
  selectSuggested: ({ actions }) => actions.selectLocation(null),
  toggleTrackers: (device) => togglePreference(device, 'blockTrackers'),
  toggleAutoConnect: (device) => togglePreference(device, 'autoConnectUntrusted'),
};

/** The user's actions that may lift it. */
const LIFTING_STEPS: Record<string, Step> = {
  disconnect: ({ actions }) => actions.disconnect(),
  pause: ({ actions }) => actions.pause(5),
  renewWithoutKillSwitch: ({ actions }) => actions.renewWithoutKillSwitch(),
  toggleKillSwitch: (device) => togglePreference(device, 'killSwitch'),
};

const STEPS = { ...NEUTRAL_STEPS, ...LIFTING_STEPS };
const PARAMETERS = { seed: 20300301, numRuns: 100 };

function togglePreference({ runtime }: TestDevice, name: string): void {
  runtime.preferences.setState((preferences) => ({ [name]: !preferences[name] }));
}

/** A null delay starts the next step while this one's operations are still running. */
function generateSequences(steps: Record<string, Step>) {
  const delay = fc.constantFrom(null, 0, 300, 2_500, 25_000, 70_000);
  const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), delay);
  return fc.array(step, { maxLength: 25, size: 'max' });
}

async function createDevice(platform = 'ios'): Promise<TestDevice> {
  jest.clearAllTimers();
  await AsyncStorage.clear();
  const preferences = { trustedSsids: ['Home'] };
  return createConnectedDevice({ platform, isSubscribed: true, preferences });
}

async function runSequence(device: TestDevice, sequence: [string, number | null][]) {
  for (const [name, delayMs] of sequence) {
    await STEPS[name](device);
    if (delayMs !== null) await advanceTime(delayMs);
  }
}

async function isKillSwitchLiftedBy(sequence: [string, number | null][]): Promise<boolean> {
  const device = await createDevice();
  let wasLifted = false;
  device.vpn.onStatus(({ isBlockingEnforced }) => (wasLifted ||= !isBlockingEnforced));
  await runSequence(device, sequence);
  await advanceTime(60_000);
  device.quit();
  return wasLifted;
}

function assertAfterAnySequence(assertDevice: (device: TestDevice) => Promise<void>) {
  const platforms = fc.constantFrom('ios', 'android');
  return fc.assert(
    fc.asyncProperty(platforms, generateSequences(STEPS), async (platform, sequence) => {
      const device = await createDevice(platform);
      await runSequence(device, sequence);
      await assertDevice(device);
      device.quit();
    }),
    PARAMETERS,
  );
}

it('lifts the kill switch for no sequence of events without a user action', () =>
  fc.assert(
    fc.asyncProperty(generateSequences(NEUTRAL_STEPS), async (sequence) => {
      expect(await isKillSwitchLiftedBy(sequence)).toBe(false);
    }),
    PARAMETERS,
  ));

it.each(['disconnect', 'pause', 'toggleKillSwitch'])('detects the lift by %s', async (name) => {
  expect(await isKillSwitchLiftedBy([[name, 0]])).toBe(true);
});

it('reaches Disconnected with open traffic after any sequence and Disconnect', () =>
  assertAfterAnySequence(async (device) => {
    device.vpn.failsOperations = false;

    if (device.actions.disconnect().type === 'askAutoConnectChoice') {
      device.actions.turnOffAutoConnectAndDisconnect();
    }
    await advanceTime();
    expect(device.connection.status).toBe('disconnected');
    await advanceTime(600_000);

    expect(device.statusHistory.at(-1)).toBe('disconnected');
    expect(device.vpn.status).toMatchObject({
      tunnel: 'disconnected',
      isBlockingEnforced: false,
    });
  }));

it('settles on a status that agrees with the system after any sequence', () =>
  assertAfterAnySequence(async (device) => {
    await advanceTime();
    device.vpn.failsOperations = false;
    device.actions.applySettings();

    await advanceTime(600_000);

    const { status, location, isLocationLocked } = device.connection;
    const route = device.vpn.getRoute();
    const isOffline = device.network.state === OFFLINE;
    if (isLocationLocked) {
      expect(status).toBe('error');
    } else if (route.via === 'tunnel') {
      expect([status, location.hostname]).toEqual(['connected', route.hostname]);
    } else {
      expect(['disconnected', 'error', isOffline && 'reconnecting']).toContain(status);
    }
  }));
