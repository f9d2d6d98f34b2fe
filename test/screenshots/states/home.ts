import { createLocation } from '../../locations';
import type { ScreenState } from '../support/screen-state';
import { addAliases } from './aliases';

export const LONG_NAME_LOCATION = createLocation('vc-kingstown', {
  city: 'Kingstown and Port Elizabeth',
  premium: true,
});

export const HOME_STATES: ScreenState[] = [
  { name: 'home-disconnected', isMain: true, expected: 'Tap to connect' },
  {
    name: 'home-first-load',
    prepareBackend: (backend) => {
      backend.stallRoute('GET /servers');
      backend.stallRoute('GET /aliases');
    },
    expected: 'Waiting for the list',
  },
  {
    name: 'home-connecting',
    isMain: true,
    reach: (app) => app.pressConnectButton(),
    expected: 'Tap to cancel',
  },
  {
    name: 'home-connected',
    isMain: true,
    isSubscribed: true,
    preferences: { selectedServerId: 'jp-tokyo' },
    prepareBackend: addAliases,
    reach: async (app) => {
      await app.connect();
      await app.advanceClock(42 * 60_000);
    },
    expected: '00:42:',
  },
  {
    name: 'home-reconnecting',
    isMain: true,
    reach: async (app) => {
      await app.connect();
      await app.changeDevice(({ vpn }) => vpn.dropTunnel());
    },
    expected: 'Kill switch is blocking traffic',
  },
  {
    name: 'home-waiting-for-network',
    reach: async (app) => {
      await app.connect();
      await app.goOffline();
    },
    expected: 'Waiting for network',
  },
  {
    name: 'home-disconnecting',
    isMain: true,
    preferences: { selectedServerId: 'de-frankfurt' },
    reach: async (app) => {
      await app.connect();
      await app.changeDevice(({ vpn }) => (vpn.disconnect = () => new Promise(() => {})));
      await app.pressConnectButton();
    },
    expected: 'Disconnecting',
  },
  {
    name: 'home-pause-sheet',
    hasMotion: true,
    reach: async (app) => {
      await app.connect();
      await app.press('Pause');
    },
    expected: 'Pause protection',
  },
  {
    name: 'home-paused',
    isMain: true,
    reach: async (app) => {
      await app.connect();
      await app.press('Pause');
      await app.press(/^5 minutes/);
    },
    expected: 'Resumes in',
  },
  {
    name: 'home-auto-connect-sheet',
    preferences: { autoConnectUntrusted: true },
    reach: async (app) => {
      await app.advanceClock(5_000);
      await app.expectVisible(/^Connected/);
      await app.pressConnectButton();
    },
    expected: 'Auto-connect is on',
  },
  {
    name: 'home-long-name',
    preferences: { selectedServerId: LONG_NAME_LOCATION.id },
    prepareBackend: ({ api }) => api.locations.push(LONG_NAME_LOCATION),
    expected: 'Kingstown',
  },
  {
    name: 'home-ipv6',
    isSubscribed: true,
    preferences: { selectedServerId: 'us-san-francisco' },
    prepareBackend: (backend) =>
      (backend.geoIpOverrides = { ip: '2001:db8:85a3:8d3:1319:8a2e:370:7348' }),
    reach: (app) => app.connect(),
    expected: 'Exit verified',
  },
  {
    name: 'home-permission-toast',
    prepareDevice: ({ vpn }) => {
      vpn.setProfileState('missing');
      vpn.grantsConsent = false;
    },
    showMessage: (app) => app.pressConnectButton(),
    expected: "The VPN configuration wasn't allowed",
  },
];
