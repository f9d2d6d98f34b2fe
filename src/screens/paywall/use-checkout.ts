import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { BillingPeriod } from '../../billing/billing-service';
import { buildPlans } from '../../billing/plans';
import { purchaseProduct, restorePurchases } from '../../billing/purchases';
import { useRuntime } from '../../runtime-context';
import { useHomeNotice } from '../../vpn/use-connection';

type Operation = { type: 'purchasing'; productId: string } | { type: 'restoring' };

export type Checkout = ReturnType<typeof useCheckout>;

/** The store's plans, the selected one, and the purchase or restore in progress. */
export function useCheckout() {
  const runtime = useRuntime();
  const [period, selectPeriod] = useState<BillingPeriod>('yearly');
  const isTrafficBlocked = useHomeNotice()?.isTrafficBlocked ?? false;

  const plansQuery = useQuery({
    // The key makes the query run again when the kill switch stops blocking the store.
    queryKey: ['plans', { isTrafficBlocked }],
    queryFn: async () => buildPlans(await runtime.services.billing.getProducts()),
    placeholderData: keepPreviousData,
  });
  const mutation = useMutation({
    mutationFn: (operation: Operation) =>
      operation.type === 'purchasing'
        ? purchaseProduct(runtime, operation.productId)
        : restorePurchases(runtime),
  });

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.period === period) ?? plans[0];

  function reloadPlans(): void {
    mutation.reset();
    void plansQuery.refetch();
  }

  return {
    plans,
    /** Undefined while the plans load, and when the store offers none. */
    selectedPlan,
    isLoading: !selectedPlan && plansQuery.isFetching,
    operation: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    selectPeriod,
    reloadPlans,
    purchase: (productId: string) => mutation.mutate({ type: 'purchasing', productId }),
    restore: () => mutation.mutate({ type: 'restoring' }),
  };
}
