import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const path = '/geoip';

async function openWhileConnected(app: AppDriver) {
  await app.connect();
  await app.press(/^Geo IP/);
}

export const GEOIP_STATES: ScreenState[] = [
  {
    name: 'geoip-protected',
    isMain: true,
    preferences: { selectedServerId: 'jp-tokyo' },
    reach: openWhileConnected,
    expected: 'Exit verified',
  },
  { name: 'geoip-exposed', path, expected: 'Lisbon' },
  {
    name: 'geoip-ipv6-long-names',
    path,
    prepareBackend: (backend) =>
      (backend.geoIpOverrides = {
        ip: '2001:db8:85a3:8d3:1319:8a2e:370:7348',
        countryCode: 'GS',
        city: null,
        isp: 'Example Regional Telephone and Broadband Cooperative',
      }),
    expected: '2001:db8',
  },
  {
    name: 'geoip-exit-mismatch',
    prepareBackend: (backend) => (backend.geoIpOverrides = { serverId: null }),
    reach: openWhileConnected,
    expected: "This isn't a Duskway address",
  },
  {
    name: 'geoip-waiting',
    reach: async (app) => {
      await app.pressConnectButton();
      await app.press(/^Geo IP/);
    },
    expected: 'as soon as the connection settles',
  },
  {
    name: 'geoip-loading',
    path,
    prepareBackend: (backend) => backend.stallRoute('GET /geoip'),
    expected: 'Loading',
  },
  {
    name: 'geoip-failed',
    path,
    prepareBackend: (backend) => backend.failRoute('GET /geoip'),
    expected: 'Lookup failed',
  },
];
