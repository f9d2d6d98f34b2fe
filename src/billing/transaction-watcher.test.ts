import { CELLULAR } from '../../test/fake-services';
import { createStoreDevice } from '../../test/store-device';
import { advanceTime } from '../../test/test-device';
import { PRODUCT_IDS } from './billing-service';
import { watchTransactions } from './transaction-watcher';

let device;
let billing;
let cleanups;

beforeEach(async () => {
  ({ device, billing } = await createStoreDevice());
});

afterEach(() => cleanups.forEach((cleanup) => cleanup()));

async function startWatching() {
  cleanups = watchTransactions(device.runtime);
  await advanceTime();
}

function expectActivation() {
  expect(device.api.isSubscribed).toBe(true);
  expect(billing.account.unfinishedIds).toEqual([]);
}

it('submits an unfinished transaction at launch', async () => {
  billing.addTransaction(PRODUCT_IDS.yearly);

  await startWatching();

  expectActivation();
});

it.each([
  ['a return to the foreground', () => device.returnToForeground()],
  ['a network change', () => device.setNetwork(CELLULAR)],
  ['a connect', () => device.connect()],
])('submits an unfinished transaction after %s', async (_trigger, runTrigger) => {
  await startWatching();
  billing.addTransaction(PRODUCT_IDS.yearly);

  await runTrigger();

  expectActivation();
});

it('submits an unfinished transaction when onboarding ends', async () => {
  await device.setPreferences({ onboardingDone: false });
  billing.addTransaction(PRODUCT_IDS.yearly);
  await startWatching();

  await device.setPreferences({ onboardingDone: true });

  expectActivation();
});

it('submits a purchase that completes later', async () => {
  await startWatching();
  billing.purchaseOutcome = 'pending';
  await billing.purchase(PRODUCT_IDS.yearly);

  billing.completePendingPurchase();
  await advanceTime();

  expectActivation();
});
