import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { REQUEST_TIMEOUT_MS } from '../../src/api/send-request';
import { getEntitlementQuery } from '../../src/billing/entitlement';
import { FakeAliasApi } from '../fake-alias-api';
import { neverRespond, respondWithError } from '../fake-api';
import { CELLULAR, OFFLINE } from '../fake-services';
import {
  advanceClock,
  applyChange,
  expectNoText,
  expectText,
  pressControl,
  renderApp,
} from '../render-app';
import { createOnboardedDevice, type TestDevice } from '../test-device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ADDRESS = 'amber.falcon1@alias.example';
const SWITCH_NAME = 'Forward mail for Shops';

let device: TestDevice;
let server: FakeAliasApi;

beforeEach(async () => {
  jest.mocked(setStringAsync).mockClear();
  device = await createOnboardedDevice({ isSubscribed: true });
  server = new FakeAliasApi(device.api);
  server.addAlias({ label: 'Shops' });
});

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

function getAddressButton() {
  return screen.getByRole('button', { name: new RegExp(ADDRESS) });
}

describe('list', () => {
  it('shows each alias and the count out of 10', async () => {
    await renderApp(device, '/aliases');
    expectText('1 of 10 aliases');
    expectText('Forwards to me@inbox.example');
    expect(getAddressButton()).toHaveTextContent(ADDRESS);
  });

  it('shows a skeleton while it loads', async () => {
    device.api.handlers['GET /aliases'] = neverRespond;
    await renderApp(device, '/aliases');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    device.api.handlers['GET /aliases'] = () => respondWithError(503, 'unavailable');
    await renderApp(device, '/aliases');
    expectText("Can't load aliases");
    server.restoreHandlers();

    await pressControl('Retry');

    expectText('Shops');
  });

  it('loads by itself when the network returns', async () => {
    await device.setNetwork(OFFLINE);
    await renderApp(device, '/aliases');
    expectText("You're offline");

    await applyChange(() => device.network.setState(CELLULAR));

    expectText('Shops');
  });

  it('stays visible when the device goes offline', async () => {
    await renderApp(device, '/aliases');
    await applyChange(() => device.network.setState(OFFLINE));
    expectText("You're offline");
    expectText('Shops');
  });

  it('reloads when the subscription changes, as after Restore', async () => {
    await renderApp(device, '/aliases');
    server.addAlias({ label: 'Travel' });
    await advanceClock(1_000);

    const { queryKey } = getEntitlementQuery(device.runtime.api);
    await applyChange(() =>
      device.runtime.queryClient.setQueryData(queryKey, device.api.getEntitlement()),
    );

    expectText('Travel');
  });
});

describe('toggle', () => {
  it('responds before the server does, and rolls back on a timeout', async () => {
    device.api.handlers['PATCH /aliases/*'] = neverRespond;
    await renderApp(device, '/aliases');

    await pressControl(SWITCH_NAME, 'switch');
    expect(getSwitch()).not.toBeChecked();

    await advanceClock(REQUEST_TIMEOUT_MS);
    expect(getSwitch()).toBeChecked();
    expectText(/Couldn't change the alias/);
  });

  it('applies the last of two taps when the first request is slow', async () => {
    await renderApp(device, '/aliases');
    device.api.handlers['PATCH /aliases/*'] = async (request) => {
      server.restoreHandlers();
      await new Promise((resolve) => setTimeout(resolve, 3_000));
      return server.handlers['PATCH /aliases/*'](request);
    };

    await pressControl(SWITCH_NAME, 'switch');
    await pressControl(SWITCH_NAME, 'switch');
    await advanceClock(5_000);

    expect(getSwitch()).toBeChecked();
    expect(server.aliases[0].enabled).toBe(true);
  });

  it('explains that the inbox has stopped forwarding', async () => {
    server.aliases[0].enabled = false;
    device.api.handlers['PATCH /aliases/*'] = () => respondWithError(422, 'destination_stopped');
    await renderApp(device, '/aliases');
    await pressControl(SWITCH_NAME, 'switch');
    expectText(/This inbox has blocked aliases/);
  });
});

describe('menu', () => {
  beforeEach(async () => {
    await renderApp(device, '/aliases');
    await fireEvent(screen.getByText('Shops'), 'longPress');
  });

  it('copies the alias', async () => {
    await pressControl('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(ADDRESS);
  });

  it('disables the alias', async () => {
    await pressControl('Disable');
    expectText(/Off, mail is dropped/);
    expect(server.aliases[0].enabled).toBe(false);
  });

  it('keeps the alias when the deletion is not confirmed', async () => {
    device.askConfirmation.mockResolvedValue(false);
    await pressControl('Delete');
    expect(server.aliases).toHaveLength(1);
  });

  it('keeps the alias and reports a failed deletion', async () => {
    device.api.handlers['DELETE /aliases/*'] = () => respondWithError(503, 'unavailable');
    await pressControl('Delete');
    expectText(/Couldn't delete the alias/);
    expectText('Shops');
  });

  it('removes an alias that another device already deleted', async () => {
    server.aliases = [];
    await pressControl('Delete');
    expectText('No aliases yet');
  });
});

it('lets a screen reader delete an alias without a long press', async () => {
  await renderApp(device, '/aliases');
  const { accessibilityActions } = getAddressButton().props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Copy', 'Disable', 'Delete']);

  await fireEvent(getAddressButton(), 'accessibilityAction', {
    nativeEvent: { actionName: accessibilityActions[2].name },
  });
  await advanceClock();

  expect(server.aliases).toEqual([]);
  expectNoText('Shops');
});

describe.each(['ar', 'he'] as const)('in %s', (language) => {
  beforeEach(async () => {
    await device.setPreferences({ language });
    await renderApp(device, '/aliases');
  });

  it('shows both addresses left to right', () => {
    expect(screen.getByText('\u2066amber.falcon1\u2069').parent).toHaveStyle({ direction: 'ltr' });
    expectText(/\u2066me@inbox\.example\u2069/);
  });

  it('copies the alias without direction marks', async () => {
    await pressControl(new RegExp(ADDRESS));
    expect(setStringAsync).toHaveBeenCalledWith(ADDRESS);
  });
});
