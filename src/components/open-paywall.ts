import { router } from 'expo-router';

export function openPaywallForLocation(locationId: string): void {
  router.navigate({ pathname: '/paywall', params: { reason: 'location', locationId } });
}
