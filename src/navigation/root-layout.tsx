import { DarkTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSubscriptionSync } from '../billing/use-subscription-sync';
import { getDirection } from '../i18n/languages';
import { useLanguage } from '../i18n/use-language';
import { usePreferences } from '../preferences/use-preferences';
import { layout } from '../ui/layout';
import { colors } from '../ui/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootLayout() {
  const isOnboardingDone = usePreferences((preferences) => preferences.onboardingDone);
  const direction = getDirection(useLanguage());
  useEffect(hideSplashScreen, []);
  useSubscriptionSync();

  return (
    <GestureHandlerRootView style={[layout.screen, { direction }]}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <LocaleProvider direction={direction}>
          <ThemeProvider value={NAVIGATION_THEME}>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={isOnboardingDone}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={!isOnboardingDone}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          </ThemeProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
