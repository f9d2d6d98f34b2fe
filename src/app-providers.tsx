import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LanguageGate } from './i18n/language-gate';
import type { Runtime } from './runtime';
import { RuntimeContext } from './runtime-context';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LanguageGate>{children}</LanguageGate>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
