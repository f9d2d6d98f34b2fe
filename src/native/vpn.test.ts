import { EventEmitter } from 'expo';
import { Linking, Platform } from 'react-native';

import iosProposals from '../../modules/ikev2-vpn/ios-proposals.json';
import { VpnError } from '../vpn/vpn-service';
import { createVpnService } from './vpn';

const PROFILE = {
  endpoint: { hostname: 'a.vpn.example', remoteId: 'a.vpn.example', username: 'u', password: 'p' },
  rules: { connectOn: 'everyNetwork', trustedSsids: [], blockOutsideTunnel: true },
  resumption: null,
};
const IDLE_STATUS = { profile: 'installed', tunnel: 'disconnected', isBlockingEnforced: false };

function createService(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const module = Object.assign(new EventEmitter(), {
    install: jest.fn(async () => {}),
    connect: jest.fn(async () => {}),
    disconnect: jest.fn(async () => {}),
    getStatus: jest.fn(async () => IDLE_STATUS),
  });
  return { module, vpn: createVpnService(module) };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', [PROFILE, iosProposals]],
  ['android', [PROFILE]],
])('installs with the arguments that the %s module declares', async (platform, expected) => {
  const { module, vpn } = createService(platform);

  await vpn.install(PROFILE);

  expect(module.install.mock.calls).toEqual([expected]);
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s reports system lockdown and background resumption as %s', (platform, expected) => {
  const { vpn } = createService(platform);

  expect(vpn).toMatchObject({ needsSystemLockdown: expected, resumesInBackground: expected });
});

it('saves the rules before a disconnect that was called later', async () => {
  const { module, vpn } = createService();
  const completed = [];
  module.install.mockImplementation(async () => {
    await new Promise(setImmediate);
    completed.push('install');
  });
  module.disconnect.mockImplementation(async () => completed.push('disconnect'));

  await Promise.all([vpn.install(PROFILE), vpn.disconnect()]);

  expect(completed).toEqual(['install', 'disconnect']);
});

it('disconnects after an earlier operation failed', async () => {
  const { module, vpn } = createService();
  module.connect.mockRejectedValue(new Error('configurationInvalid'));

  const results = await Promise.allSettled([vpn.connect(), vpn.disconnect()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it.each([
  ['permissionDenied', 'permissionDenied'],
  ['unsupported', 'unsupported'],
  ['ERR_UNEXPECTED', 'failed'],
])('maps the native code %s to VpnError %s', async (code, expectedCode) => {
  const { module, vpn } = createService();
  module.install.mockRejectedValue(Object.assign(new Error('rejected'), { code }));

  const error = await vpn.install(PROFILE).catch((reason) => reason);

  expect(error).toBeInstanceOf(VpnError);
  expect(error.code).toBe(expectedCode);
});

it('returns the status while the consent dialog is open', async () => {
  const { module, vpn } = createService();
  module.install.mockReturnValue(new Promise(() => {}));

  vpn.install(PROFILE);

  await expect(vpn.getStatus()).resolves.toMatchObject(IDLE_STATUS);
});

it('reports the omitted status fields as null', () => {
  const { module, vpn } = createService();
  const listener = jest.fn();
  vpn.onStatus(listener);

  module.emit('onStatusChange', { ...IDLE_STATUS, failure: 'authentication' });

  expect(listener.mock.calls).toEqual([
    [{ ...IDLE_STATUS, failure: 'authentication', hostname: null, connectedAt: null }],
  ]);
});

it('stops reporting the status after unsubscribing', () => {
  const { module, vpn } = createService();
  const listener = jest.fn();
  const unsubscribe = vpn.onStatus(listener);
  module.emit('onStatusChange', IDLE_STATUS);

  unsubscribe();
  module.emit('onStatusChange', IDLE_STATUS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('opens the VPN settings on Android', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await createService('android').vpn.openSystemSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.VPN_SETTINGS');
});
