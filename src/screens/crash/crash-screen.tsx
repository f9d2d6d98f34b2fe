import { useLocales } from 'expo-localization';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useCrashReport } from '../../analytics/use-analytics';
import { i18n } from '../../i18n/i18n';
import { resolveLanguage } from '../../i18n/languages';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { layout } from '../../ui/layout';

/** Uses neither the runtime nor the router, because either may be what failed. */
function CrashMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useEffect(hideSplashScreen, []);
  return (
    <ScrollView style={layout.screen} contentContainerStyle={[layout.column, styles.content]}>
      <EmptyState illustration="lookupFailed" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** For a failed launch. The preferences did not load, so it uses the system's language. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const language = resolveLanguage(
    'system',
    useLocales().map(({ languageTag }) => languageTag),
  );
  useEffect(() => void i18n.changeLanguage(language), [language]);
  return <CrashMessage onRetry={onRetry} />;
}

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useCrashReport(error);
  return <CrashMessage onRetry={retry} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
