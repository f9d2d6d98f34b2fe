import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/billing/billing-service';
import { getEntitlementQuery } from '../../src/billing/entitlement';
import { HANDSHAKE_MS } from '../fake-vpn-service';
import { PARIS } from '../locations';
import {
  advanceClock,
  applyChange,
  chooseLocation,
  expectStatus,
  expectText,
  getButton,
  pressConnectButton,
  pressControl,
  renderApp,
} from '../render-app';
import { createStoreDevice } from '../store-device';

const KILL_SWITCH_HINT = /^The kill switch is blocking your traffic\. Connect to a free location/;

let device;
let billing;

beforeEach(async () => {
  ({ device, billing } = await createStoreDevice());
});

async function openPaywallForParis() {
  await renderApp(device);
  await chooseLocation('Paris');
  await pressConnectButton();
}

async function expectConnectionToParis() {
  await advanceClock(HANDSHAKE_MS);
  expectStatus('Connected');
  expect(device.vpn.getRoute().hostname).toBe(PARIS.hostname);
}

describe('resuming', () => {
  it('connects to the location after a purchase', async () => {
    await openPaywallForParis();

    await pressControl('Subscribe');

    await expectConnectionToParis();
  });

  it('connects to the location after a restore', async () => {
    await openPaywallForParis();
    billing.addTransaction(PRODUCT_IDS.yearly);

    await pressControl('Restore');

    await expectConnectionToParis();
  });

  it('connects to the location when a pending purchase completes', async () => {
    billing.purchaseOutcome = 'pending';
    await openPaywallForParis();
    await pressControl('Subscribe');

    await applyChange(() => billing.completePendingPurchase());

    await expectConnectionToParis();
  });

  it('only activates the plan when a pending purchase completes after Close', async () => {
    billing.purchaseOutcome = 'pending';
    await openPaywallForParis();
    await pressControl('Subscribe');
    await pressControl('Close');

    await applyChange(() => billing.completePendingPurchase());

    expect(getButton(/^Plus plan/)).toBeOnTheScreen();
    expectStatus('Disconnected');
  });

  it('opens New alias after a purchase', async () => {
    await renderApp(device, '/paywall?reason=alias');

    await pressControl('Subscribe');

    expect(screen.getByRole('heading', { name: 'New alias' })).toBeOnTheScreen();
  });
});

describe('after a lapse on a premium location', () => {
  beforeEach(async () => {
    ({ device, billing } = await createStoreDevice({
      isSubscribed: true,
      preferences: { selectedServerId: PARIS.id },
    }));
    billing.waitForStore = async () => {
      billing.isReachable = device.vpn.getRoute().via !== 'none';
    };
    await device.connect();
    device.api.isSubscribed = false;
    const { api, queryClient } = device.runtime;
    await queryClient.prefetchQuery({ ...getEntitlementQuery(api), staleTime: 0 });
    await renderApp(device);
    await advanceClock(HANDSHAKE_MS);
  });

  it('names the kill switch even when the store answers from its cache', async () => {
    billing.waitForStore = async () => {};

    await pressControl(/^Renew/);

    expectText('$59.99');
    expectText(KILL_SWITCH_HINT);
  });

  it('names the kill switch as the reason why the store is unreachable', async () => {
    await pressControl(/^Renew/);

    expectText(KILL_SWITCH_HINT);
  });

  it('loads the prices once a free location is connected', async () => {
    await pressControl(/^Renew/);

    await pressControl('Use a free location');
    await advanceClock(HANDSHAKE_MS);
    await advanceClock();

    expect(getButton('Subscribe')).toBeEnabled();
  });
});
