import { ApiError } from '../api/api-error';
import { getData } from '../api/send-request';
import type { Runtime } from '../runtime';
import type { AppStores } from '../stores';
import { BillingError, type StoreTransaction } from './billing-service';
import { entitlementDecoder, getEntitlementQuery, type Entitlement } from './entitlement';

type SubmissionOutcome =
  | 'activated'
  /** The server accepted the receipt, and its subscription has ended. */
  | 'expired'
  | 'pending'
  | 'receiptRefused'
  /** The server gave no verdict. The transaction stays unfinished and is submitted again. */
  | 'activationDelayed';

export type BillingOutcome =
  SubmissionOutcome | 'purchaseFailed' | 'storeUnreachable' | 'nothingToRestore' | 'restoreFailed';

/** Most relevant first: the outcome that is reported for several transactions. */
const OUTCOME_PRIORITY: SubmissionOutcome[] = [
  'activated',
  'activationDelayed',
  'pending',
  'expired',
  'receiptRefused',
];

async function postReceipt(
  { api, queryClient }: AppStores,
  { store, receipt }: StoreTransaction,
): Promise<Entitlement> {
  const entitlement = await getData(
    api.device.POST('/entitlement', { body: { store, receipt } }),
    entitlementDecoder,
  );
  const { queryKey } = getEntitlementQuery(api);
  queryClient.setQueryData(queryKey, entitlement);
  // A GET that left before the purchase would overwrite the new entitlement.
  await queryClient.cancelQueries({ queryKey });
  return entitlement;
}

/** Finishes `transaction` only if the server accepts its receipt. Never rejects. */
export async function submitTransaction(
  stores: AppStores,
  transaction: StoreTransaction,
): Promise<SubmissionOutcome> {
  try {
    const { active } = await postReceipt(stores, transaction);
    // After a failure the transaction is still unfinished, so the next submission finishes it.
    await stores.services.billing.finish(transaction.id).catch(() => undefined);
    return active ? 'activated' : 'expired';
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === 'invalid_receipt') return 'receiptRefused';
    return code === 'purchase_pending' ? 'pending' : 'activationDelayed';
  }
}

/** Resolves to undefined when `transactions` is empty. */
async function submitTransactions(
  stores: AppStores,
  transactions: StoreTransaction[],
): Promise<SubmissionOutcome | undefined> {
  const outcomes: SubmissionOutcome[] = [];
  for (const transaction of transactions) {
    outcomes.push(await submitTransaction(stores, transaction));
  }
  return OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome));
}

export async function submitUnfinishedTransactions(stores: AppStores) {
  return submitTransactions(stores, await stores.services.billing.getUnfinishedTransactions());
}

function isStoreUnreachable(error: unknown): boolean {
  return error instanceof BillingError && error.code === 'storeUnreachable';
}

/** Never rejects. */
export async function purchaseProduct(
  runtime: Runtime,
  productId: string,
): Promise<BillingOutcome | 'cancelled'> {
  try {
    // A user who has paid already must not be asked to pay again.
    const earlierOutcome = await submitUnfinishedTransactions(runtime);
    if (earlierOutcome === 'activated' || earlierOutcome === 'activationDelayed') {
      return earlierOutcome;
    }
    const result = await runtime.services.billing.purchase(productId);
    if (result.outcome !== 'purchased') return result.outcome;
    const outcome = await submitTransaction(runtime, result.transaction);
    if (outcome === 'activated') runtime.analytics.countEvent('purchase_completed');
    return outcome;
  } catch (error) {
    return isStoreUnreachable(error) ? 'storeUnreachable' : 'purchaseFailed';
  }
}

/** Never rejects. */
export async function restorePurchases(stores: AppStores): Promise<BillingOutcome> {
  try {
    const outcome = await submitTransactions(stores, await stores.services.billing.restore());
    // A finished transaction is not submitted again by itself, so the user has to retry.
    if (outcome === 'activationDelayed') return 'restoreFailed';
    return outcome ?? 'nothingToRestore';
  } catch (error) {
    return isStoreUnreachable(error) ? 'storeUnreachable' : 'restoreFailed';
  }
}
