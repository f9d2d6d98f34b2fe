import { respondWithError, respondWithJson, respondWithPortalPage } from '../../test/fake-api';
import { acceptReceipts, createStoreDevice, SUBMIT_RECEIPT } from '../../test/store-device';
import { advanceTime } from '../../test/test-device';
import { PRODUCT_IDS } from './billing-service';
import { getEntitlementQuery } from './entitlement';
import { purchaseProduct, restorePurchases } from './purchases';

let device;
let billing;

beforeEach(async () => {
  ({ device, billing } = await createStoreDevice());
});

const purchaseYearly = () => purchaseProduct(device.runtime, PRODUCT_IDS.yearly);

function isCachedAsActive() {
  const { api, queryClient } = device.runtime;
  return queryClient.getQueryData(getEntitlementQuery(api).queryKey).active;
}

describe('purchaseProduct', () => {
  it('caches the entitlement and finishes the transaction that the server accepts', async () => {
    expect(await purchaseYearly()).toBe('activated');
    expect(isCachedAsActive()).toBe(true);
    expect(await billing.getUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    ['a store outage', () => respondWithError(503, 'store_unavailable'), 'activationDelayed'],
    ['a captive portal', respondWithPortalPage, 'activationDelayed'],
    ['a pending payment', () => respondWithError(409, 'purchase_pending'), 'pending'],
    ['an invalid receipt', () => respondWithError(422, 'invalid_receipt'), 'receiptRefused'],
  ])('leaves the transaction unfinished after %s', async (_cause, handler, outcome) => {
    device.api.handlers[SUBMIT_RECEIPT] = handler;

    expect(await purchaseYearly()).toBe(outcome);
    expect(await billing.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('counts a purchase that the server accepts', async () => {
    const countEvent = jest.spyOn(device.runtime.analytics, 'countEvent');

    await purchaseYearly();

    expect(countEvent.mock.calls).toEqual([['purchase_completed']]);
  });

  it('does not charge again while an earlier purchase awaits the server', async () => {
    device.api.handlers[SUBMIT_RECEIPT] = respondWithPortalPage;
    await purchaseYearly();
    await purchaseYearly();
    acceptReceipts(device);

    expect(await purchaseYearly()).toBe('activated');
    expect(billing.account.transactions).toHaveLength(1);
  });

  it('activates the plan even if the store fails to finish the transaction', async () => {
    jest.spyOn(billing, 'finish').mockRejectedValue(new Error('finish failed'));

    expect(await purchaseYearly()).toBe('activated');
  });

  it('keeps the new entitlement when an older request answers later', async () => {
    const { api, queryClient } = device.runtime;
    const freeResponse = respondWithJson(device.api.getEntitlement());
    device.api.handlers['GET /entitlement'] = () =>
      new Promise((resolve) => setTimeout(() => resolve(freeResponse), 1_000));
    void queryClient.prefetchQuery({ ...getEntitlementQuery(api), staleTime: 0 });

    await purchaseYearly();
    await advanceTime(1_000);

    expect(isCachedAsActive()).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('finds nothing in an empty store account', async () => {
    expect(await restorePurchases(device.runtime)).toBe('nothingToRestore');
  });

  it('continues past a refused receipt', async () => {
    billing.addTransaction(PRODUCT_IDS.monthly);
    billing.addTransaction(PRODUCT_IDS.yearly);
    device.api.handlers[SUBMIT_RECEIPT] = () => {
      acceptReceipts(device);
      return respondWithError(422, 'invalid_receipt');
    };

    expect(await restorePurchases(device.runtime)).toBe('activated');
  });

  it('fails when the server gives no verdict', async () => {
    billing.addTransaction(PRODUCT_IDS.yearly);
    device.api.handlers[SUBMIT_RECEIPT] = respondWithPortalPage;

    expect(await restorePurchases(device.runtime)).toBe('restoreFailed');
  });

  it('reports an unreachable store', async () => {
    billing.isReachable = false;

    expect(await restorePurchases(device.runtime)).toBe('storeUnreachable');
  });
});
