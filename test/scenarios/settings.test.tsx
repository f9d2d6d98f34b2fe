import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CELLULAR, createWifi } from '../fake-services';
import { HANDSHAKE_MS } from '../fake-vpn-service';
import {
  advanceClock,
  applyChange,
  expectText,
  getButton,
  pressControl,
  renderApp,
} from '../render-app';
import { createConnectedDevice, createOnboardedDevice } from '../test-device';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '3.2.1' } },
}));

const platform = Platform.OS;

it('shows the privacy summary and the version', async () => {
  await renderApp(await createOnboardedDevice({ platform }), '/settings');

  expectText(/^No account\. No logs/);
  expectText('3.2.1');
});

it('removes the on-demand rules of a live tunnel when the kill switch is turned off', async () => {
  const device = await createConnectedDevice({ platform });
  await renderApp(device, '/settings');
  expect(device.vpn.profile.rules.connectOn).toBe('everyNetwork');

  await pressControl(/^Kill switch/, 'switch');

  expect(device.vpn.profile.rules).toMatchObject({ connectOn: 'never', blockOutsideTunnel: false });
  expect(device.vpn.getRoute().via).toBe('tunnel');
});

it('connects on untrusted Wi-Fi when auto-connect is turned on', async () => {
  const device = await createOnboardedDevice({ platform, network: createWifi('Cafe') });
  await renderApp(device, '/settings');

  await pressControl(/^Auto-connect/, 'switch');
  await advanceClock(HANDSHAKE_MS);

  expect(device.vpn.getRoute().via).toBe('tunnel');
});

describe('the Android lockdown row', () => {
  it('follows the system setting', async () => {
    const device = await createConnectedDevice({ platform: 'android' });
    await renderApp(device, '/settings');
    expectText('Off. Turn it on in Android settings');

    await applyChange(() => device.vpn.setLockdown(true));

    expectText('On in Android settings');
  });

  it('opens the system settings after its instructions', async () => {
    const device = await createOnboardedDevice({ platform: 'android' });
    const openSystemSettings = jest.spyOn(device.vpn, 'openSystemSettings');
    await renderApp(device, '/settings');

    await pressControl(/^Block traffic without VPN/);

    expect(device.askConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('Always-on VPN') }),
    );
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Trusted networks', () => {
  it('lists the current Wi-Fi once it is trusted', async () => {
    const device = await createOnboardedDevice({ platform, network: createWifi('Office') });
    await renderApp(device, '/trusted-networks');
    expectText('No trusted networks');

    await pressControl('Trust this network');

    expectText('Office');
  });

  it('removes only the chosen network', async () => {
    const preferences = { trustedSsids: ['Home', 'Office'] };
    await renderApp(await createOnboardedDevice({ platform, preferences }), '/trusted-networks');

    await pressControl('Remove Office');

    expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove Home');
  });

  it('disables adding on mobile data', async () => {
    const device = await createOnboardedDevice({ platform, network: CELLULAR });

    await renderApp(device, '/trusted-networks');

    expect(getButton('Trust this network')).toBeDisabled();
  });

  it.each([
    [true, 1],
    [false, platform === 'android' ? 0 : 1],
  ])(
    'with the location disclosure answered %s makes %i permission requests',
    async (isAccepted, expectedCount) => {
      const device = await createOnboardedDevice({ platform });
      device.network.isSsidReadable = false;
      await device.setNetwork(createWifi('Office'));
      device.askConfirmation.mockResolvedValue(isAccepted);
      const requestSsidPermission = jest.spyOn(device.network, 'requestSsidPermission');
      await renderApp(device, '/trusted-networks');

      await pressControl('Trust this network');

      expect(requestSsidPermission).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
