import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { StoreApi } from 'zustand';

import { LANGUAGES } from '../i18n/languages';
import { loadPersistedStore } from '../storage/persisted-store';

const PreferencesSchema = v.object({
  /** Null selects the suggested location. */
  selectedServerId: v.fallback(v.nullable(v.string()), null),
  killSwitch: v.fallback(v.boolean(), true),
  autoConnectUntrusted: v.fallback(v.boolean(), false),
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
  /** The app contacts no server while this is false. */
  onboardingDone: v.fallback(v.boolean(), false),
  trustedSsids: v.fallback(v.array(v.string()), []),
  favouriteLocationIds: v.fallback(v.array(v.string()), []),
  blockTrackers: v.fallback(v.boolean(), false),
  analyticsEnabled: v.fallback(v.boolean(), false),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type PreferencesStore = StoreApi<Preferences>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(PreferencesSchema, {});

export function loadPreferences(): Promise<PreferencesStore> {
  return loadPersistedStore({
    storage: AsyncStorage,
    key: 'preferences',
    schema: PreferencesSchema,
  });
}
