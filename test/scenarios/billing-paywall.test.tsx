import { screen, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { PRODUCT_IDS } from '../../src/billing/billing-service';
import { API_URL, respondWithError, respondWithJson, respondWithPortalPage } from '../fake-api';
import { expectNoText, expectText, getButton, pressControl, renderApp } from '../render-app';
import { acceptReceipts, createStoreDevice, SUBMIT_RECEIPT } from '../store-device';

jest.mock('expo-web-browser');

let device;
let billing;

beforeEach(async () => {
  ({ device, billing } = await createStoreDevice());
});

const neverResolve = () => new Promise(() => {});

async function openPaywall() {
  await renderApp(device);
  await pressControl(/^Free plan/);
}

describe('offer', () => {
  it('shows the store prices, the saving and the renewal terms', async () => {
    await openPaywall();

    const yearly = screen.getByRole('radio', { checked: true });
    for (const text of ['Yearly', '$59.99', 'Save 50%', '$5.00 a month']) {
      expect(within(yearly).getByText(text)).toBeOnTheScreen();
    }
    expectText('$59.99 a year. Renews until you cancel in the store.');
  });

  it('buys the selected plan', async () => {
    const purchase = jest.spyOn(billing, 'purchase');
    await openPaywall();

    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe');

    expect(purchase).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
  });

  it.each([
    ['reason=location&locationId=fr-paris', 'Unlock Paris and every location.'],
    ['reason=alias', 'Hidden Email is part of Plus.'],
    ['reason=lapse', 'Your Plus plan has ended.'],
    ['reason=location&locationId=unknown', 'Get the most out of Duskway.'],
  ])('names what opened it for %s', async (query, text) => {
    await renderApp(device, `/paywall?${query}`);

    expectText(text);
  });

  it.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('opens %s', async (name, path) => {
    await openPaywall();

    await pressControl(name, 'link');

    expect(openBrowserAsync).toHaveBeenLastCalledWith(API_URL + path);
  });
});

describe('states', () => {
  it('disables Subscribe while the prices load', async () => {
    billing.waitForStore = neverResolve;

    await openPaywall();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('allows no second operation during a purchase', async () => {
    await openPaywall();
    billing.waitForStore = neverResolve;

    await pressControl('Subscribe');

    expect(getButton('Completing purchase')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('returns to the offer after a cancel', async () => {
    billing.purchaseOutcome = 'cancelled';
    await openPaywall();

    await pressControl('Subscribe');

    expect(getButton('Subscribe')).toBeEnabled();
    expectNoText("The purchase didn't go through");
  });

  it.each([
    ['pending', 'Waiting for the payment'],
    ['failed', "The purchase didn't go through"],
  ])('explains a %s purchase', async (outcome, title) => {
    billing.purchaseOutcome = outcome;
    await openPaywall();

    await pressControl('Subscribe');

    expectText(title);
  });

  it('explains a receipt that the server refuses', async () => {
    device.api.handlers[SUBMIT_RECEIPT] = () => respondWithError(422, 'invalid_receipt');
    await openPaywall();

    await pressControl('Subscribe');

    expectText("We couldn't verify this purchase");
  });

  it('offers to activate a purchase that did not reach the server', async () => {
    device.api.handlers[SUBMIT_RECEIPT] = respondWithPortalPage;
    await openPaywall();
    await pressControl('Subscribe');
    expectText('Paid, but not active yet');
    acceptReceipts(device);

    await pressControl('Activate Plus');

    expect(getButton(/^Plus plan/)).toBeOnTheScreen();
  });

  it('offers Retry while the store is unreachable', async () => {
    billing.isReachable = false;
    await openPaywall();
    expectText("Can't reach the store");
    billing.isReachable = true;

    await pressControl('Retry');

    expect(getButton('Subscribe')).toBeEnabled();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expectText('Nothing to restore');
  });

  it('says when the restored plan has ended', async () => {
    device.api.handlers[SUBMIT_RECEIPT] = () => respondWithJson(device.api.getEntitlement());
    await openPaywall();
    billing.addTransaction(PRODUCT_IDS.yearly);

    await pressControl('Restore');

    expectText('Your plan has ended');
  });

  it('stays open when the server contradicts an active cached entitlement', async () => {
    ({ device } = await createStoreDevice({ isSubscribed: true }));
    device.api.isSubscribed = false;

    await renderApp(device, '/paywall?reason=alias');

    expect(getButton('Subscribe')).toBeEnabled();
  });
});
