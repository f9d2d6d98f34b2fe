import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CLIENT_ADDRESS, respondWithPortalPage } from '../fake-api';
import { OFFLINE } from '../fake-services';
import { createLocation, LOCATIONS } from '../locations';
import {
  applyChange,
  expectNoText,
  expectText,
  pressControl,
  relaunchApp,
  renderApp,
} from '../render-app';
import { createOnboardedDevice } from '../test-device';

const platform = Platform.OS;

it('shows the cached list offline', async () => {
  const device = await createOnboardedDevice({ platform });
  await applyChange(() => device.setNetwork(OFFLINE));
  await relaunchApp(device);

  await pressControl(/^Change location/);

  expectText('Frankfurt');
});

it('groups the locations by region', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/locations');

  const texts = screen.getAllByText(/^(North America|Europe|Other|Toronto|Frankfurt|Tokyo)$/);

  expect(texts.map(({ children }) => children.join(''))).toEqual([
    'North America',
    'Toronto',
    'Europe',
    'Frankfurt',
    'Other',
    'Tokyo',
  ]);
});

describe('pull to refresh', () => {
  async function pullToRefresh(): Promise<void> {
    const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
    await applyChange(() => void list.props.refreshControl.props.onRefresh());
  }

  it('reloads the list', async () => {
    const device = await createOnboardedDevice({ platform });
    await renderApp(device, '/locations');
    device.api.locations = [...LOCATIONS, createLocation('gb-london', { city: 'London' })];

    await pullToRefresh();

    expectText('London');
  });

  it('reports a failure and keeps the list', async () => {
    const device = await createOnboardedDevice({ platform });
    await renderApp(device, '/locations');
    device.api.interceptor = respondWithPortalPage;

    await pullToRefresh();

    expectText("Couldn't refresh. Showing the saved list.");
    expectText('Frankfurt');
  });
});

it('filters the list while the user types', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/locations');

  await fireEvent.changeText(screen.getByPlaceholderText('Search country or city'), 'GÉRM');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Frankfurt/);
});

it('pins a favourite under Suggested, also after a relaunch', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device, '/locations');
  await pressControl('Favourite: Tokyo', 'checkbox');

  await relaunchApp(device);
  await pressControl(/^Change location/);

  const [firstRow, secondRow] = screen.getAllByRole('radio');
  expect(firstRow).toHaveAccessibleName(/^Suggested/);
  expect(secondRow).toHaveAccessibleName(/^Tokyo/);
});

describe('behind a captive portal', () => {
  async function renderBehindPortal(path: string) {
    const device = await createOnboardedDevice({ platform, network: OFFLINE });
    device.api.interceptor = respondWithPortalPage;
    await device.setNetwork({ type: 'wifi', ssid: 'Hotel' });
    await device.launch();
    await renderApp(device, path);
    return device;
  }

  it('loads the locations with Retry after the sign-in', async () => {
    const device = await renderBehindPortal('/locations');

    device.api.interceptor = null;
    await pressControl('Retry');

    expectNoText("Can't load locations");
    expectText('Frankfurt');
  });

  it('repeats a failed lookup with Retry after the sign-in', async () => {
    const device = await renderBehindPortal('/geoip');
    expectText('Lookup failed');

    device.api.interceptor = null;
    await pressControl('Retry');

    expectText(CLIENT_ADDRESS);
  });
});
