import { useMutation } from '@tanstack/react-query';

import { isOnline } from '../network/network-state';
import { useRuntime } from '../runtime-context';

class OfflineError extends Error {}

/** After a success, the root layout shows onboarding. */
export function useDataDeletion() {
  const { api, network, resetDevice } = useRuntime();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ keepAliases }: { keepAliases: boolean }) => {
      // resetDevice removes the VPN profile first, which is pointless if the request must fail.
      if (!isOnline(network.getState())) throw new OfflineError('The device has no network');
      await resetDevice(() =>
        api.device.DELETE('/devices/me', { params: { query: { keepAliases } } }),
      );
    },
  });
  const failure = error && (error instanceof OfflineError ? 'offline' : 'failed');
  return { deleteData: mutate, isDeleting: isPending, failure } as const;
}
