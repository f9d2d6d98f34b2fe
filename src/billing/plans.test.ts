import { PRODUCT_IDS } from './billing-service';
import { buildPlans } from './plans';

function createProduct(period, price) {
  return { id: PRODUCT_IDS[period], displayPrice: `€${price}`, price, currencyCode: 'EUR' };
}

it('lists the yearly plan first', () => {
  const plans = buildPlans([createProduct('monthly', 10), createProduct('yearly', 90)]);
  expect(plans.map(({ period }) => period)).toEqual(['yearly', 'monthly']);
});

it('computes the saving and the monthly price from the store prices', () => {
  const [yearly] = buildPlans([createProduct('monthly', 10), createProduct('yearly', 90)]);
  expect(yearly).toMatchObject({ savingPercent: 25, pricePerMonth: 7.5 });
});

it('claims no saving when a year costs more than twelve months', () => {
  const [yearly] = buildPlans([createProduct('monthly', 10), createProduct('yearly', 130)]);
  expect(yearly.savingPercent).toBe(0);
});

it('claims no saving when the store offers no monthly plan', () => {
  expect(buildPlans([createProduct('yearly', 90)])).toMatchObject([{ savingPercent: 0 }]);
});
