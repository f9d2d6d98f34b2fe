import { CONNECT_TIMEOUT_MS } from '../../../src/vpn/connection-transitions';
import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

async function connectToSilentGateway(app: AppDriver) {
  await app.changeDevice(({ vpn }) => (vpn.getGatewayResponse = () => 'drop'));
  await app.pressConnectButton();
  await app.advanceClock(CONNECT_TIMEOUT_MS);
}

async function connectWithRefusedCredential(app: AppDriver) {
  await app.changeDevice(({ vpn }) => (vpn.getGatewayResponse = () => 'refuse'));
  await app.connect();
}

async function revokeCredential(app: AppDriver) {
  await app.connect();
  await app.changeDevice(({ vpn }) => {
    vpn.getGatewayResponse = () => 'refuse';
    vpn.dropTunnel();
  });
  await app.advanceClock(5_000);
}

export async function endSubscriptionWhileConnected(app: AppDriver) {
  await app.connect();
  app.backend.api.isSubscribed = false;
  app.sendServerEvent('entitlementChanged');
  await app.expectVisible('Your Plus plan has ended');
}

export const HOME_NOTICE_STATES: ScreenState[] = [
  { name: 'home-offline', reach: (app) => app.goOffline(), expected: 'No network' },
  {
    name: 'home-unsupported',
    platform: 'android',
    prepareDevice: ({ vpn }) => vpn.setProfileState('unsupported'),
    expected: "This device can't run the VPN",
  },
  {
    name: 'home-permission-needed',
    prepareDevice: ({ vpn }) => vpn.setProfileState('missing'),
    expected: 'VPN permission needed',
  },
  {
    name: 'home-profile-displaced',
    prepareDevice: ({ vpn }) => vpn.setProfileState('displaced'),
    expected: 'Duskway was turned off',
  },
  {
    name: 'home-subscription-lapsed',
    isSubscribed: true,
    preferences: { selectedServerId: 'fr-paris' },
    reach: endSubscriptionWhileConnected,
    expected: 'Use a free location',
  },
  {
    name: 'home-android-lockdown',
    platform: 'android',
    reach: async (app) => {
      await app.connect();
      await app.changeDevice(({ vpn }) => vpn.setLockdown(true));
      await app.pressConnectButton();
    },
    expected: 'Other apps are offline',
  },
  { name: 'home-renewal-blocked', reach: revokeCredential, expected: 'Renew now' },
  {
    name: 'home-renewal-dialog',
    reach: revokeCredential,
    showMessage: (app, t) => app.press(t('home:actions.renewWithoutKillSwitch')),
    expected: 'Lift the kill switch to renew?',
  },
  {
    name: 'home-renewal-blocked-by-lockdown',
    platform: 'android',
    reach: async (app) => {
      await app.changeDevice(({ vpn }) => vpn.setLockdown(true));
      await connectWithRefusedCredential(app);
    },
    expected: 'Android is blocking the renewal',
  },
  {
    name: 'home-captive-portal',
    isMain: true,
    reach: connectToSilentGateway,
    expected: 'This Wi-Fi may need a sign-in',
  },
  {
    name: 'home-unreachable',
    prepareDevice: ({ network }) => (network.state = { type: 'cellular', ssid: null }),
    reach: connectToSilentGateway,
    expected: "Couldn't reach the server",
  },
  {
    name: 'home-authentication-failed',
    preferences: { killSwitch: false },
    reach: connectWithRefusedCredential,
    expected: "Couldn't authenticate, try again later",
  },
  {
    name: 'home-credential-unavailable',
    prepareBackend: (backend) => backend.failRoute('POST /credential'),
    reach: (app) => app.connect(),
    expected: "Couldn't reach Duskway",
  },
  {
    name: 'home-system-error',
    reach: async (app) => {
      await app.changeDevice(({ vpn }) => (vpn.failsOperations = true));
      await app.pressConnectButton();
    },
    expected: "The VPN didn't start",
  },
  {
    name: 'home-settings-not-applied',
    reach: async (app) => {
      await app.connect();
      await app.changeDevice(({ vpn }) => (vpn.failsOperations = true));
      await app.press('Settings');
      await app.page.getByRole('switch', { name: 'Kill switch' }).click();
      await app.press('Back');
    },
    expected: "Your settings aren't in effect yet",
  },
  {
    name: 'home-exit-mismatch',
    prepareBackend: (backend) => (backend.geoIpOverrides = { serverId: null }),
    reach: (app) => app.connect(),
    expected: 'Your address may be exposed',
  },
  {
    name: 'home-locations-unavailable',
    prepareBackend: (backend) => backend.failRoute('GET /servers'),
    expected: "Can't load locations",
  },
  {
    name: 'home-location-removed',
    preferences: { selectedServerId: 'is-reykjavik' },
    expected: 'Your location is no longer available',
  },
];
