import { Linking } from 'react-native';

import type { PlayBillingModule, PlayPurchase } from '../../modules/store-billing';
import {
  type BillingService,
  PRODUCT_IDS,
  type PurchaseResult,
  type StoreTransaction,
} from '../billing/billing-service';
import { throwBillingError } from './native-errors';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function toTransaction({ token }: PlayPurchase): StoreTransaction {
  return { id: token, store: 'play_store', receipt: token };
}

function toPurchaseResult(purchase: PlayPurchase | null): PurchaseResult {
  if (purchase === null) return { outcome: 'cancelled' };
  if (!purchase.isPaid) return { outcome: 'pending' };
  return { outcome: 'purchased', transaction: toTransaction(purchase) };
}

function isUnfinished(purchase: PlayPurchase): boolean {
  return purchase.isPaid && !purchase.isAcknowledged;
}

export function createPlayBilling(module: PlayBillingModule, packageName: string): BillingService {
  const getPurchases = () => module.getPurchases().catch(throwBillingError);

  async function openSubscriptionPage(purchase: PlayPurchase | undefined): Promise<void> {
    const query = purchase ? `?sku=${purchase.productId}&package=${packageName}` : '';
    await Linking.openURL(SUBSCRIPTIONS_URL + query).catch(throwBillingError);
  }

  /** Google Play bills every product separately unless a purchase names the one that it replaces. */
  async function purchase(productId: string): Promise<PurchaseResult> {
    const purchases = await getPurchases();

    const suspended = purchases.find((owned) => owned.isSuspended);
    if (suspended) {
      // It resumes billing when its payment recovers or its pause ends, so none is added beside it.
      await openSubscriptionPage(suspended);
      return { outcome: 'cancelled' };
    }
    const existing = purchases.find(
      (owned) => owned.productId === productId || !owned.isAcknowledged,
    );
    if (existing) return toPurchaseResult(existing);

    const replaced = purchases[0] ?? null;
    return toPurchaseResult(await module.purchase(productId, replaced).catch(throwBillingError));
  }

  return {
    getProducts: () => module.getProducts(Object.values(PRODUCT_IDS)).catch(throwBillingError),
    purchase,
    restore: async () => (await getPurchases()).filter(({ isPaid }) => isPaid).map(toTransaction),
    manage: async () => openSubscriptionPage((await getPurchases())[0]),
    getUnfinishedTransactions: async () =>
      (await getPurchases()).filter(isUnfinished).map(toTransaction),
    async finish(token) {
      const owned = (await getPurchases()).find((candidate) => candidate.token === token);
      if (!owned?.isAcknowledged) await module.acknowledge(token).catch(throwBillingError);
    },
    onTransaction(listener) {
      const subscription = module.addListener('onPurchase', (updated) => {
        if (isUnfinished(updated)) listener(toTransaction(updated));
      });
      return () => subscription.remove();
    },
  };
}
