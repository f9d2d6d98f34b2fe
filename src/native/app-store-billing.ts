import type { AppStoreBillingModule } from '../../modules/store-billing';
import { type BillingService, PRODUCT_IDS } from '../billing/billing-service';
import { throwBillingError } from './native-errors';

export function createAppStoreBilling(module: AppStoreBillingModule): BillingService {
  const productIds = Object.values(PRODUCT_IDS);
  return {
    getProducts: () => module.getProducts(productIds).catch(throwBillingError),
    purchase: (productId) => module.purchase(productId).catch(throwBillingError),
    restore: () => module.restore(productIds).catch(throwBillingError),
    manage: () => module.manage().catch(throwBillingError),
    getUnfinishedTransactions: () => module.getUnfinishedTransactions().catch(throwBillingError),
    finish: (transactionId) => module.finish(transactionId).catch(throwBillingError),
    onTransaction(listener) {
      const subscription = module.addListener('onTransaction', listener);
      return () => subscription.remove();
    },
  };
}
