import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import * as meter from '../../src/ui/meter';
import { FakeAliasApi } from '../fake-alias-api';
import { API_URL, respondWithError } from '../fake-api';
import { OFFLINE } from '../fake-services';
import { applyChange, expectText, pressControl, renderApp } from '../render-app';
import { createConnectedDevice, type TestDevice } from '../test-device';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

let device: TestDevice;
let server: FakeAliasApi;
let deletionQueries: string[];

beforeEach(async () => {
  device = await createConnectedDevice({ isSubscribed: true });
  server = new FakeAliasApi(device.api);
  server.addAlias();
  deletionQueries = [];
  device.api.handlers['DELETE /devices/me'] = ({ url }) => {
    deletionQueries.push(new URL(url).search);
    return new Response(null, { status: 204 });
  };
});

afterEach(() => jest.restoreAllMocks());

function getConfirmationMessage(): string {
  return device.askConfirmation.mock.lastCall[0].message;
}

async function readAnalyticsQueue() {
  return JSON.parse(await AsyncStorage.getItem('analytics')).state;
}

describe('What we store', () => {
  beforeEach(() => renderApp(device, '/stored-data'));

  it("shows this device's subscription and alias count", () => {
    expect(screen.getByText('Subscription').parent).toHaveTextContent('SubscriptionActive');
    expect(screen.getByText('Aliases').parent).toHaveTextContent('Aliases1');
  });

  it.each([
    ['Privacy policy', '/privacy'],
    ['Terms of use', '/terms'],
  ])('opens %s', async (name, path) => {
    await pressControl(name);
    expect(openBrowserAsync).toHaveBeenLastCalledWith(`${API_URL}${path}`);
  });
});

describe('Delete my data', () => {
  beforeEach(() => renderApp(device, '/stored-data'));

  it('deletes the device with its aliases, and returns to onboarding', async () => {
    await pressControl('Delete my data');

    expect(deletionQueries).toEqual(['?keepAliases=false']);
    expect(device.vpn.profile).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('warns that aliases are deleted and that the subscription continues', async () => {
    await pressControl('Delete my data');
    expect(getConfirmationMessage()).toMatch(/aliases will be deleted.*subscription continues/s);
  });

  it('keeps the aliases on request', async () => {
    await pressControl('Keep my aliases', 'switch');
    await pressControl('Delete my data');

    expect(getConfirmationMessage()).toContain('aliases will keep forwarding');
    expect(deletionQueries).toEqual(['?keepAliases=true']);
  });

  it('changes nothing without confirmation', async () => {
    device.askConfirmation.mockResolvedValue(false);
    await pressControl('Delete my data');
    expect(deletionQueries).toEqual([]);
    expect(device.connection.status).toBe('connected');
  });

  it('keeps the VPN profile while offline', async () => {
    await applyChange(() => device.network.setState(OFFLINE));
    await pressControl('Delete my data');
    expectText("You're offline");
    expect(device.vpn.profile).not.toBeNull();
  });

  it('succeeds on Retry after a server failure', async () => {
    device.api.interceptor = () => respondWithError(503, 'unavailable');
    await pressControl('Delete my data');
    expectText("Couldn't delete your data");
    device.api.interceptor = null;

    await pressControl('Retry');

    expect(deletionQueries).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });
});

describe('with diagnostics on', () => {
  beforeEach(() => device.setPreferences({ analyticsEnabled: true }));

  it('stores a render error that the route error boundary caught', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(meter, 'Meter').mockImplementation(() => {
      throw new Error('Meter failed');
    });

    await renderApp(device, '/aliases');

    expectText('Something went wrong');
    expect((await readAnalyticsQueue()).crashReports).toEqual([
      expect.stringContaining('Error: Meter failed'),
    ]);
  });

  it('counts a view of the Paywall', async () => {
    await renderApp(device, '/paywall');
    expect((await readAnalyticsQueue()).counts).toEqual({ paywall_viewed: 1 });
  });
});
