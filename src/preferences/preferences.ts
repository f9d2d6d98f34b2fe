import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, boolean, nullable, object, oneOf, string, type DecoderType } from 'decoders';
import type { StoreApi } from 'zustand';

import { LANGUAGES } from '../i18n/languages';
import { loadPersistedStore } from '../storage/persisted-store';
import { withFallback } from '../storage/with-fallback';

const preferencesDecoder = object({
  /** Null selects the suggested location. */
  selectedServerId: withFallback(nullable(string), null),
  killSwitch: withFallback(boolean, true),
  autoConnectUntrusted: withFallback(boolean, false),
  language: withFallback(oneOf(['system', ...LANGUAGES]), 'system'),
  /** The app contacts no server while this is false. */
  onboardingDone: withFallback(boolean, false),
  trustedSsids: withFallback(array(string), []),
  favouriteLocationIds: withFallback(array(string), []),
  blockTrackers: withFallback(boolean, false),
  analyticsEnabled: withFallback(boolean, false),
});

export type Preferences = DecoderType<typeof preferencesDecoder>;
export type PreferencesStore = StoreApi<Preferences>;

export const DEFAULT_PREFERENCES: Preferences = preferencesDecoder.verify({});

export function loadPreferences(): Promise<PreferencesStore> {
  return loadPersistedStore({
    storage: AsyncStorage,
    key: 'preferences',
    decoder: preferencesDecoder,
  });
}
