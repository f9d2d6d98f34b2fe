import { router } from 'expo-router';

/** The Paywall continues to the New alias form after a purchase. */
export function openAliasPaywall(): void {
  router.navigate({ pathname: '/paywall', params: { reason: 'alias' } });
}
