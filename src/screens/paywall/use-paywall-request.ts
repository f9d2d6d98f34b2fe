import { useLocalSearchParams } from 'expo-router';

import type { ServerLocation } from '../../locations/locations-query';
import { useLocations } from '../../locations/use-locations';

/** What opened the Paywall. */
export type PaywallRequest =
  | { reason: 'location'; location: ServerLocation }
  | { reason: 'alias' | 'lapse' | 'upgrade'; location?: never };

/** The route parameters can come from a link, so unknown values yield `upgrade`. */
export function usePaywallRequest(): PaywallRequest {
  const { reason, locationId } = useLocalSearchParams<{ reason?: string; locationId?: string }>();
  const location = useLocations().locations.find(({ id }) => id === locationId);
  if (reason === 'location' && location) return { reason, location };
  return { reason: reason === 'alias' || reason === 'lapse' ? reason : 'upgrade' };
}
