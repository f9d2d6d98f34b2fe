import { EventEmitter } from 'expo';
import { Linking } from 'react-native';

import { PRODUCT_IDS } from '../billing/billing-service';
import { createPlayBilling } from './play-billing';

const MONTHLY = {
  token: 'monthly-token',
  productId: PRODUCT_IDS.monthly,
  isPaid: true,
  isAcknowledged: true,
  isSuspended: false,
};
const UNACKNOWLEDGED = { ...MONTHLY, isAcknowledged: false };
const PENDING = { ...UNACKNOWLEDGED, isPaid: false };
const TRANSACTION = { id: 'monthly-token', store: 'play_store', receipt: 'monthly-token' };
const MONTHLY_PAGE_URL =
  'https://play.google.com/store/account/subscriptions?sku=duskway.plus.monthly&package=app.example';

function createService(ownedPurchases = []) {
  const module = Object.assign(new EventEmitter(), {
    getPurchases: jest.fn(async () => ownedPurchases),
    purchase: jest.fn(async () => UNACKNOWLEDGED),
    acknowledge: jest.fn(async () => {}),
  });
  return { module, billing: createPlayBilling(module, 'app.example') };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

describe('purchase', () => {
  it.each([
    [{ outcome: 'purchased', transaction: TRANSACTION }, UNACKNOWLEDGED],
    [{ outcome: 'pending' }, PENDING],
    [{ outcome: 'cancelled' }, null],
  ])('returns %j without acknowledging', async (expected, nativeResult) => {
    const { module, billing } = createService();
    module.purchase.mockResolvedValue(nativeResult);

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual(expected);
    expect(module.acknowledge).not.toHaveBeenCalled();
  });

  it('replaces the other plan', async () => {
    const { module, billing } = createService([MONTHLY]);

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(module.purchase).toHaveBeenCalledWith(PRODUCT_IDS.yearly, MONTHLY);
  });

  it.each([
    ['the same plan is owned', MONTHLY, PRODUCT_IDS.monthly, 'purchased'],
    ['a paid purchase is unacknowledged', UNACKNOWLEDGED, PRODUCT_IDS.yearly, 'purchased'],
    ['a payment is pending', PENDING, PRODUCT_IDS.yearly, 'pending'],
  ])('starts no second payment when %s', async (_, owned, productId, outcome) => {
    const { module, billing } = createService([owned]);

    expect(await billing.purchase(productId)).toMatchObject({ outcome });
    expect(module.purchase).not.toHaveBeenCalled();
  });

  it('opens a suspended subscription instead of selling a second one', async () => {
    const { module, billing } = createService([{ ...MONTHLY, isSuspended: true }]);

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(Linking.openURL).toHaveBeenCalledWith(MONTHLY_PAGE_URL);
    expect(module.purchase).not.toHaveBeenCalled();
  });

  it('starts no payment when the owned purchases cannot be read', async () => {
    const { module, billing } = createService();
    const code = 'storeUnreachable';
    module.getPurchases.mockRejectedValue(Object.assign(new Error('rejected'), { code }));

    await expect(billing.purchase(PRODUCT_IDS.yearly)).rejects.toMatchObject({ code });
    expect(module.purchase).not.toHaveBeenCalled();
  });
});

it('restores paid purchases only', async () => {
  const { billing } = createService([MONTHLY, { ...PENDING, token: 'pending-token' }]);

  expect(await billing.restore()).toEqual([TRANSACTION]);
});

it.each([
  ['an unacknowledged purchase', [TRANSACTION], UNACKNOWLEDGED],
  ['no acknowledged purchase', [], MONTHLY],
  ['no pending purchase', [], PENDING],
])('lists %s as unfinished', async (_, expected, owned) => {
  expect(await createService([owned]).billing.getUnfinishedTransactions()).toEqual(expected);
});

it.each([
  ['an unacknowledged purchase', [[MONTHLY.token]], UNACKNOWLEDGED],
  ['no purchase twice', [], MONTHLY],
])('acknowledges %s', async (_, expectedCalls, owned) => {
  const { module, billing } = createService([owned]);

  await billing.finish(MONTHLY.token);

  expect(module.acknowledge.mock.calls).toEqual(expectedCalls);
});

it('opens the page of the owned plan for Manage', async () => {
  await createService([MONTHLY]).billing.manage();

  expect(Linking.openURL).toHaveBeenCalledWith(MONTHLY_PAGE_URL);
});

it('reports a pending purchase only once it is paid', () => {
  const { module, billing } = createService();
  const listener = jest.fn();
  billing.onTransaction(listener);

  module.emit('onPurchase', PENDING);
  module.emit('onPurchase', UNACKNOWLEDGED);

  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});
