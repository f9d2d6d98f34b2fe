import { focusManager } from '@tanstack/react-query';

import { respondWithJson } from '../../test/fake-api';
import { CELLULAR, OFFLINE } from '../../test/fake-services';
import { TORONTO } from '../../test/locations';
import { advanceTime, createOnboardedDevice } from '../../test/test-device';
import { getLocationSelection } from '../stores';
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from './event-socket';
import { watchServerEvents } from './server-events';

let device;
let sockets;
let cleanups;

function openWebSocket(url) {
  const socket = { url, send: jest.fn(), close: jest.fn() };
  sockets.push(socket);
  return socket;
}

async function receiveEvent(type) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  await advanceTime();
}

async function dropSocket(waitMs) {
  sockets.at(-1).onclose();
  await advanceTime(waitMs);
}

const countOpenSockets = () => sockets.filter(({ close }) => close.mock.calls.length === 0).length;

beforeEach(async () => {
  sockets = [];
  focusManager.setFocused(true);
  device = await createOnboardedDevice({ services: { openWebSocket } });
  cleanups = watchServerEvents(device.runtime);
});

afterEach(() => cleanups.forEach((cleanup) => cleanup()));

it('authenticates in the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.vpn.example/events');
  expect(JSON.parse(sockets[0].send.mock.calls[0][0])).toEqual(
    device.runtime.identityStore.getState().identity,
  );
});

it('refetches the entitlement on entitlementChanged', async () => {
  device.api.isSubscribed = true;

  await receiveEvent('entitlementChanged');

  expect(getLocationSelection(device.runtime).isEntitled).toBe(true);
});

it('refetches the locations on serversChanged', async () => {
  device.api.locations = [TORONTO];

  await receiveEvent('serversChanged');

  expect(getLocationSelection(device.runtime).locations).toEqual([TORONTO]);
});

it('refetches again when an event arrives during a request', async () => {
  device.api.handlers['GET /entitlement'] = () => {
    const response = respondWithJson(device.api.getEntitlement());
    return new Promise((resolve) => setTimeout(() => resolve(response), 1_000));
  };
  await receiveEvent('entitlementChanged');
  device.api.isSubscribed = true;

  await receiveEvent('entitlementChanged');
  await advanceTime(2_000);

  expect(getLocationSelection(device.runtime).isEntitled).toBe(true);
});

it('ignores an unknown event', async () => {
  const requestCount = device.api.requests.length;

  await receiveEvent('somethingElseChanged');

  expect(device.api.requests).toHaveLength(requestCount);
});

it('reconnects after a close', async () => {
  await dropSocket(MIN_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

it('waits longer after repeated failures', async () => {
  await dropSocket(MAX_RETRY_DELAY_MS);
  await dropSocket(MAX_RETRY_DELAY_MS);

  await dropSocket(MIN_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(3);
});

it('does not reconnect in the background', async () => {
  await dropSocket(0);

  focusManager.setFocused(false);
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

it.each([
  ['in the background', () => focusManager.setFocused(false)],
  ['offline', () => device.setNetwork(OFFLINE)],
])('closes the socket %s', async (_condition, applyCondition) => {
  await applyCondition();

  expect(countOpenSockets()).toBe(0);
});

it("closes the socket before the server deletes the user's data", async () => {
  let openSocketCount;

  await device.runtime.resetDevice(async () => (openSocketCount = countOpenSockets()));

  expect(openSocketCount).toBe(0);
});

it.each([
  ['a return to the foreground', () => device.returnToForeground()],
  ['a tunnel change', () => device.connect()],
  ['a network change', () => device.setNetwork(CELLULAR)],
])('replaces the socket after %s', async (_trigger, runTrigger) => {
  await runTrigger();

  expect(sockets).toHaveLength(2);
  expect(countOpenSockets()).toBe(1);
});

it('has no socket without consent, although an identity is stored', async () => {
  expect(countOpenSockets()).toBe(1);

  await device.setPreferences({ onboardingDone: false });

  expect(countOpenSockets()).toBe(0);
});
