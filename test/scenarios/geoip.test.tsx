import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { CLIENT_ADDRESS, respondWithJson } from '../fake-api';
import {
  advanceClock,
  expectNoText,
  expectText,
  getButton,
  pressControl,
  renderApp,
} from '../render-app';
import { createConnectedDevice, createOnboardedDevice } from '../test-device';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const platform = Platform.OS;

it('shows the address, country, city and provider as Exposed without a tunnel', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/geoip');

  [CLIENT_ADDRESS, 'Portugal', 'Lisbon', 'Example Networks', 'Exposed'].forEach(expectText);
  expectNoText('Exit verified');
});

it('shows the result of a new lookup after Refresh', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device, '/geoip');
  device.api.handlers['GET /geoip'] = () =>
    respondWithJson({ ...device.api.lookUpAddress(), city: 'Porto' });

  await pressControl('Refresh');

  expectText('Porto');
});

it('links to DB-IP, as the licence of its database requires', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/geoip');

  await pressControl('IP Geolocation by DB-IP', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://db-ip.com');
});

it('shows Exit verified on Home only after the lookup', async () => {
  await renderApp(await createConnectedDevice({ platform }));
  expect(getButton(/^Change location/)).not.toHaveAccessibleName(/Exit verified/);

  await advanceClock(3_000);

  expect(getButton(/^Change location/)).toHaveAccessibleName(/Exit verified/);
});
