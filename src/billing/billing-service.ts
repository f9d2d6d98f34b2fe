export type BillingPeriod = 'monthly' | 'yearly';

/** Product identifiers, equal in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'duskway.plus.monthly',
  yearly: 'duskway.plus.yearly',
};

export type Product = {
  id: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  /** In major units of `currencyCode`. */
  price: number;
  currencyCode: string;
};

export type StoreTransaction = {
  /** The argument of `finish`. */
  id: string;
  store: 'app_store' | 'play_store';
  /** A signed transaction (App Store) or a purchase token (Google Play). */
  receipt: string;
};

export type PurchaseResult =
  | { outcome: 'purchased'; transaction: StoreTransaction }
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

export type BillingErrorCode = 'storeUnreachable' | 'failed';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Billing operation failed with code ${code}`, options);
  }
}

/** The platform's app store. Operations reject with BillingError. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the store account's subscriptions. May ask the user to sign in to the store. */
  restore(): Promise<StoreTransaction[]>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
  /** Returns the paid transactions for which `finish` has not been called. */
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** Finishes or acknowledges a transaction. Call it only after the server accepted the receipt. */
  finish(transactionId: string): Promise<void>;
  /**
   * Reports purchases that complete later or outside the app. One that completes while the app is
   * in the background may appear only in `getUnfinishedTransactions`. Returns the unsubscribe function.
   */
  onTransaction(listener: (transaction: StoreTransaction) => void): () => void;
}
