import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';
import { endSubscriptionWhileConnected } from './home-notices';

const path = '/paywall?reason=upgrade';

function subscribe(app: AppDriver) {
  return app.press('Subscribe');
}

async function renewAfterLapse(app: AppDriver) {
  await endSubscriptionWhileConnected(app);
  await app.press('Renew');
}

export const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall',
    isMain: true,
    path: '/paywall?reason=location&locationId=au-sydney',
    expected: 'Unlock Sydney',
  },
  {
    name: 'paywall-monthly',
    path: '/paywall?reason=alias',
    reach: ({ page }) => page.getByRole('radio', { name: 'Monthly' }).click(),
    expected: 'a month. Renews',
  },
  {
    name: 'paywall-loading',
    path,
    prepareDevice: ({ billing }) => (billing.waitForStore = () => new Promise(() => {})),
    expected: 'Loading',
  },
  {
    name: 'paywall-purchasing',
    isScrolledToEnd: true,
    path,
    prepareBackend: (backend) => backend.stallRoute('POST /entitlement'),
    reach: subscribe,
    expected: 'Completing purchase',
  },
  {
    name: 'paywall-pending',
    isScrolledToEnd: true,
    path,
    prepareDevice: ({ billing }) => (billing.purchaseOutcome = 'pending'),
    reach: subscribe,
    expected: 'Waiting for the payment',
  },
  {
    name: 'paywall-failed',
    isScrolledToEnd: true,
    path,
    prepareDevice: ({ billing }) => (billing.purchaseOutcome = 'failed'),
    reach: subscribe,
    expected: "The purchase didn't go through",
  },
  {
    name: 'paywall-activation-delayed',
    isScrolledToEnd: true,
    path,
    prepareBackend: (backend) => backend.failRoute('POST /entitlement'),
    reach: subscribe,
    expected: 'Paid, but not active yet',
  },
  {
    name: 'paywall-receipt-refused',
    isScrolledToEnd: true,
    path,
    prepareBackend: (backend) => backend.failRoute('POST /entitlement', 422, 'invalid_receipt'),
    reach: subscribe,
    expected: "We couldn't verify this purchase",
  },
  {
    name: 'paywall-expired',
    isScrolledToEnd: true,
    path,
    prepareBackend: ({ api }) =>
      (api.handlers['POST /entitlement'] = api.handlers['GET /entitlement']),
    reach: subscribe,
    expected: 'Your plan has ended',
  },
  {
    name: 'paywall-restore-failed',
    isScrolledToEnd: true,
    path,
    prepareDevice: ({ billing }) => (billing.restore = () => Promise.reject(new Error())),
    reach: (app) => app.press('Restore'),
    expected: "Couldn't restore purchases",
  },
  {
    name: 'paywall-nothing-to-restore',
    isScrolledToEnd: true,
    path,
    reach: (app) => app.press('Restore'),
    expected: 'Nothing to restore',
  },
  {
    name: 'paywall-store-unreachable',
    path,
    prepareDevice: ({ billing }) => (billing.isReachable = false),
    expected: "Can't reach the store",
  },
  {
    name: 'paywall-lapse',
    isScrolledToEnd: true,
    isSubscribed: true,
    preferences: { selectedServerId: 'fr-paris' },
    reach: renewAfterLapse,
    expected: 'Use a free location',
  },
  {
    name: 'paywall-lapse-without-prices',
    isSubscribed: true,
    preferences: { selectedServerId: 'fr-paris' },
    prepareDevice: ({ billing }) => (billing.isReachable = false),
    reach: renewAfterLapse,
    expected: 'to reach the store',
  },
];
