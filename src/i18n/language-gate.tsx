import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nManager } from 'react-native';

import { usePreferences } from '../preferences/use-preferences';
import { useRuntime } from '../runtime-context';
import { i18n } from './i18n';
import { getDirection, resolveLanguage, type Language } from './languages';

async function applyLanguage(language: Language): Promise<void> {
  const isRightToLeft = getDirection(language) === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  await i18n.changeLanguage(language);
}

/** Keeps the UI in the preferred language, and renders nothing until that is first applied. */
export function LanguageGate({ children }: { children: ReactNode }) {
  const { services } = useRuntime();
  const language = resolveLanguage(
    usePreferences((preferences) => preferences.language),
    useLocales().map(({ languageTag }) => languageTag),
  );
  const [launchDirection] = useState(getDirection(language));
  const [isApplied, setIsApplied] = useState(false);

  useEffect(() => {
    void applyLanguage(language).then(() => setIsApplied(true));
  }, [language]);

  // Native transitions and controls take a new direction only after a reload. The comparison is
  // with the direction at launch, because I18nManager.isRTL can stay false and would loop.
  const needsReload = getDirection(language) !== launchDirection;
  useEffect(() => {
    // AsyncStorage runs operations in order, so this read completes after the preference is saved.
    if (needsReload) void AsyncStorage.getAllKeys().then(services.reloadApp);
  }, [needsReload, services]);

  return isApplied && children;
}
