import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '../../src/billing/billing-service';
import { respondWithJson } from '../fake-api';
import { applyChange, expectText, pressControl, renderApp } from '../render-app';
import { createStoreDevice } from '../store-device';

async function openSettings(options = {}) {
  const { device, billing } = await createStoreDevice(options);
  await renderApp(device, '/settings');
  return billing;
}

it('shows the renewal date to a subscriber', async () => {
  await openSettings({ isSubscribed: true });

  // The day depends on the time zone.
  expectText(/^Renews (March 31|April 1), 2030$/);
});

it("opens the store's subscription page on Manage", async () => {
  const manage = jest.spyOn(await openSettings({ isSubscribed: true }), 'manage');

  await pressControl(/Manage/);

  expect(manage).toHaveBeenCalledTimes(1);
});

it("says when the store's subscription page does not open", async () => {
  const billing = await openSettings({ isSubscribed: true });
  billing.isReachable = false;

  await pressControl(/Manage/);

  expectText("Can't reach the store");
});

it('opens the Paywall on Upgrade', async () => {
  await openSettings();

  await pressControl(/Upgrade/);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('restores a subscription', async () => {
  const billing = await openSettings();
  billing.addTransaction(PRODUCT_IDS.yearly);

  await pressControl('Restore purchases');

  expectText('Duskway Plus');
});

it('says when there is nothing to restore', async () => {
  await openSettings();

  await pressControl('Restore purchases');

  expectText('Nothing to restore');
});

describe('a cancelled plan', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await createStoreDevice({ isSubscribed: true }));
    device.api.handlers['GET /entitlement'] = () =>
      respondWithJson({ ...device.api.getEntitlement(), willRenew: false });
    await device.launch();
    await renderApp(device, '/settings');
  });

  it('shows its end date', () => {
    expectText(/^Ends (March 31|April 1), 2030$/);
  });

  it("has an end notification until the user's data is deleted", async () => {
    expect(device.notifications.scheduled.has('subscriptionEnded')).toBe(true);

    await applyChange(() => device.runtime.resetDevice(async () => {}));

    expect(device.notifications.scheduled.has('subscriptionEnded')).toBe(false);
  });
});
