import { randomUUID } from 'expo-crypto';

import {
  BillingError,
  PRODUCT_IDS,
  type BillingService,
  type Product,
  type PurchaseResult,
  type StoreTransaction,
} from '../src/billing/billing-service';

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, displayPrice: '$9.99', price: 9.99, currencyCode: 'USD' },
  { id: PRODUCT_IDS.yearly, displayPrice: '$59.99', price: 59.99, currencyCode: 'USD' },
];

/** Plain data, so that a test can assign it to the store of a reinstalled app. */
export type FakeStoreAccount = {
  transactions: StoreTransaction[];
  unfinishedIds: string[];
};

/** A simulated app store. The dev server accepts its `dev:<subscriptionId>` receipts. */
export class FakeBilling implements BillingService {
  account: FakeStoreAccount = { transactions: [], unfinishedIds: [] };
  purchaseOutcome: PurchaseResult['outcome'] | 'failed' = 'purchased';
  isReachable = true;
  /** Simulates the time that the store takes to answer. */
  waitForStore = async (): Promise<void> => {};
  private pendingProductId: string | null = null;
  private readonly listeners = new Set<(transaction: StoreTransaction) => void>();

  constructor(private readonly onAccountChange?: (account: FakeStoreAccount) => void) {}

  async getProducts(): Promise<Product[]> {
    await this.contactStore();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.contactStore();
    const outcome = this.purchaseOutcome;
    if (outcome === 'failed') throw new BillingError('failed');
    if (outcome === 'purchased') return { outcome, transaction: this.addTransaction(productId) };
    if (outcome === 'pending') this.pendingProductId = productId;
    return { outcome };
  }

  async restore(): Promise<StoreTransaction[]> {
    await this.contactStore();
    return this.account.transactions;
  }

  async manage(): Promise<void> {
    await this.contactStore();
  }

  async getUnfinishedTransactions(): Promise<StoreTransaction[]> {
    return this.account.transactions.filter(({ id }) => this.account.unfinishedIds.includes(id));
  }

  async finish(transactionId: string): Promise<void> {
    this.account.unfinishedIds = this.account.unfinishedIds.filter((id) => id !== transactionId);
    this.onAccountChange?.(this.account);
  }

  onTransaction(listener: (transaction: StoreTransaction) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Approves the last purchase whose outcome was `pending`. */
  completePendingPurchase(): void {
    if (!this.pendingProductId) throw new Error('No purchase has the outcome "pending"');
    const transaction = this.addTransaction(this.pendingProductId);
    this.pendingProductId = null;
    this.listeners.forEach((listener) => listener(transaction));
  }

  /** Records a paid, unfinished transaction without notifying the app. */
  addTransaction(productId: string): StoreTransaction {
    // The dev server reads the billing period from the subscription id.
    const id = `${productId}-${randomUUID()}`;
    const transaction: StoreTransaction = { id, store: 'app_store', receipt: `dev:${id}` };
    this.account.transactions.push(transaction);
    this.account.unfinishedIds.push(id);
    this.onAccountChange?.(this.account);
    return transaction;
  }

  private async contactStore(): Promise<void> {
    await this.waitForStore();
    if (!this.isReachable) throw new BillingError('storeUnreachable');
  }
}
