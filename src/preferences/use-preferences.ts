import { useStore } from 'zustand';

import { useRuntime } from '../runtime-context';
import type { Preferences } from './preferences';

export function usePreferences<Selection>(
  selector: (preferences: Preferences) => Selection,
): Selection {
  return useStore(useRuntime().preferences, selector);
}

/** A change is saved at once, and applies to a live tunnel. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useRuntime();
  return (changes) => void preferences.setState(changes);
}
