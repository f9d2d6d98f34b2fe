import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { BillingPeriod } from '../../billing/billing-service';
import { buildPlans } from '../../billing/plans';
import { purchaseProduct, restorePurchases } from '../../billing/purchases';
import { useRuntime } from '../../runtime-context';
import { useConnection } from '../../vpn/use-connection';

type Operation = { type: 'purchasing'; productId: string } | { type: 'restoring' };

export type Checkout = ReturnType<typeof useCheckout>;

/** The store's plans, the selected one, and the purchase or restore in progress. */
export function useCheckout() {
  const runtime = useRuntime();
  const [period, selectPeriod] = useState<BillingPeriod>('yearly');
  const isConnected = useConnection().status === 'connected';

  const plansQuery = useQuery({
    // The key repeats the query once a tunnel is up, because the kill switch may have blocked it.
    queryKey: ['plans', { isConnected }],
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
    isLoading: !selectedPlan && !plansQuery.isFetched,
    isFetching: plansQuery.isFetching,
    operation: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    selectPeriod,
    reloadPlans,
    purchase: (productId: string) => mutation.mutate({ type: 'purchasing', productId }),
    restore: () => mutation.mutate({ type: 'restoring' }),
  };
}
