import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { useScreenViewCounts } from '../analytics/use-analytics';

const SHEET_OPTIONS = {
  presentation: Platform.OS === 'ios' ? 'formSheet' : 'modal',
  animation: Platform.OS === 'ios' ? 'default' : 'slide_from_bottom',
  sheetGrabberVisible: true,
} as const;

/** An iOS form sheet would stretch the Paywall's scroll view under its footer. */
const PAYWALL_OPTIONS = { ...SHEET_OPTIONS, presentation: 'modal' } as const;

/** Every screen after onboarding. */
export function MainLayout() {
  useScreenViewCounts();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="locations" options={SHEET_OPTIONS} />
      <Stack.Screen name="new-alias" options={SHEET_OPTIONS} />
      <Stack.Screen name="paywall" options={PAYWALL_OPTIONS} />
    </Stack>
  );
}
