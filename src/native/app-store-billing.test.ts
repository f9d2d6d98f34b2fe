import { EventEmitter } from 'expo';

import { BillingError, PRODUCT_IDS } from '../billing/billing-service';
import { createAppStoreBilling } from './app-store-billing';

const TRANSACTION = { id: '1', store: 'app_store', receipt: 'header.payload.signature' };

it('restores the transactions of both plans', async () => {
  const module = { restore: jest.fn(async () => [TRANSACTION]) };

  expect(await createAppStoreBilling(module).restore()).toEqual([TRANSACTION]);
  expect(module.restore).toHaveBeenCalledWith([PRODUCT_IDS.monthly, PRODUCT_IDS.yearly]);
});

it('leaves a purchased transaction unfinished', async () => {
  const result = { outcome: 'purchased', transaction: TRANSACTION };
  const module = { purchase: async () => result, finish: jest.fn() };

  expect(await createAppStoreBilling(module).purchase(PRODUCT_IDS.yearly)).toEqual(result);
  expect(module.finish).not.toHaveBeenCalled();
});

it.each([
  ['storeUnreachable', 'storeUnreachable'],
  ['ERR_UNEXPECTED', 'failed'],
])('maps the native code %s to BillingError %s', async (code, expectedCode) => {
  const nativeError = Object.assign(new Error('rejected'), { code });
  const billing = createAppStoreBilling({ getProducts: () => Promise.reject(nativeError) });

  const error = await billing.getProducts().catch((reason) => reason);

  expect(error).toBeInstanceOf(BillingError);
  expect(error.code).toBe(expectedCode);
});

it('reports a transaction that completes later', () => {
  const module = new EventEmitter();
  const listener = jest.fn();
  createAppStoreBilling(module).onTransaction(listener);

  module.emit('onTransaction', TRANSACTION);

  expect(listener).toHaveBeenCalledWith(TRANSACTION);
});
