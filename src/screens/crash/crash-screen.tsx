import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useCrashReport } from '../../analytics/use-analytics';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { layout } from '../../ui/layout';

/** Uses neither the runtime nor the router, because either may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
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

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useCrashReport(error);
  return <CrashScreen onRetry={retry} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
