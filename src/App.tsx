import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './app-providers';
import { createRuntime, type Runtime } from './runtime';
import { CrashScreen } from './screens/crash/crash-screen';
import type { Services } from './services';

void preventAutoHideAsync();

const routes = require.context('../app');

export function App({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');

  useEffect(() => {
    createRuntime(services).then(setRuntime, () => setRuntime('failed'));
  }, [services]);

  if (runtime === 'loading') return null;
  if (runtime === 'failed') return <CrashScreen onRetry={services.reloadApp} />;
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
