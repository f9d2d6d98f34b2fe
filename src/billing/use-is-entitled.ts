import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../runtime-context';
import { getEntitlementQuery, isQueryEntitled } from './entitlement';

/** Reads the cached entitlement, which the runtime keeps fresh. */
export function useIsEntitled(): boolean {
  return isQueryEntitled(useQuery({ ...getEntitlementQuery(useRuntime().api), enabled: false }));
}
