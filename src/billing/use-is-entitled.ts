import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../runtime-context';
import { getEntitlementQuery, hasActiveEntitlement } from './entitlement';

/** Reads the cached entitlement, which the runtime keeps fresh. */
export function useIsEntitled(): boolean {
  const { data } = useQuery({
    ...getEntitlementQuery(useRuntime().api),
    enabled: false,
    select: (entitlement) => hasActiveEntitlement(entitlement, Date.now()),
  });
  return data ?? false;
}
