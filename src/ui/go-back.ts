import { router } from 'expo-router';

/** `router.back` cannot be passed as a prop: during the first render it is a stub that throws. */
export function goBack(): void {
  router.back();
}
