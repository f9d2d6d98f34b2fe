import { monthsInYear } from 'date-fns/constants';

import { PRODUCT_IDS, type BillingPeriod, type Product } from './billing-service';

export type Plan = Product & {
  period: BillingPeriod;
  pricePerMonth: number;
  /** Against the monthly plan, in whole percent. Zero when there is no saving or no monthly plan. */
  savingPercent: number;
};

const PERIODS: { period: BillingPeriod; monthCount: number }[] = [
  { period: 'yearly', monthCount: monthsInYear },
  { period: 'monthly', monthCount: 1 },
];

/** Returns the plans that the store offers, yearly first. */
export function buildPlans(products: Product[]): Plan[] {
  const findProduct = (period: BillingPeriod) =>
    products.find(({ id }) => id === PRODUCT_IDS[period]);
  const monthlyPrice = findProduct('monthly')?.price;

  return PERIODS.flatMap(({ period, monthCount }) => {
    const product = findProduct(period);
    if (!product) return [];
    const pricePerMonth = product.price / monthCount;
    const savingRatio = monthlyPrice ? Math.max(0, 1 - pricePerMonth / monthlyPrice) : 0;
    return { ...product, period, pricePerMonth, savingPercent: Math.round(savingRatio * 100) };
  });
}
