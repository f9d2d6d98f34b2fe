import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../runtime-context';

/** `aliases` is undefined until the first response, and stays set after a failed refresh. */
export function useAliases() {
  const { data, isError, refetch } = useQuery(useRuntime().aliases.listQuery);
  return { aliases: data, hasFailed: isError, refresh: () => refetch() };
}
