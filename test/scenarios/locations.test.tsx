import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CLIENT_ADDRESS, respondWithPortalPage } from '../fake-api';
import { OFFLINE } from '../fake-services';
import {
  applyChange,
  expectNoText,
  expectText,
  press,
  relaunchApp,
  renderApp,
} from '../render-app';
import { createOnboardedDevice } from '../test-device';

const platform = Platform.OS;

it('shows the cached list offline', async () => {
  const device = await createOnboardedDevice({ platform });
  await applyChange(() => device.setNetwork(OFFLINE));
  await relaunchApp(device);

  await press(/^Change location/);

  expectText('Frankfurt');
});

it('filters the list while the user types', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/locations');

  await fireEvent.changeText(screen.getByPlaceholderText('Search country or city'), 'GÉRM');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Frankfurt/);
});

it('pins a favourite under Suggested, also after a relaunch', async () => {
  const device = await createOnboardedDevice({ platform });
  await renderApp(device, '/locations');
  await press('Favourite: Tokyo', 'checkbox');

  await relaunchApp(device);
  await press(/^Change location/);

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
    await press('Retry');

    expectNoText("Can't load locations");
    expectText('Frankfurt');
  });

  it('repeats a failed lookup with Retry after the sign-in', async () => {
    const device = await renderBehindPortal('/geoip');
    expectText('Lookup failed');

    device.api.interceptor = null;
    await press('Retry');

    expectText(CLIENT_ADDRESS);
  });
});
