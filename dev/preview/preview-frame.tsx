import './preview.css';

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { getDirection } from '../../src/i18n/languages';
import { ConfirmationDialog } from './confirmation-dialog';
import { installFontScaleControl } from './font-scale';

if (Platform.OS === 'web') installFontScaleControl();

/** Supplies, in a browser, the layout direction and the alerts that a phone's system supplies. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const dir = getDirection(language);

  useEffect(() => {
    Object.assign(document.documentElement, { dir, lang: language });
  }, [dir, language]);

  // `dir` is a react-native-web prop, so React Native's types do not declare it.
  return (
    <View {...{ dir }} style={StyleSheet.absoluteFill}>
      {children}
      <ConfirmationDialog />
    </View>
  );
}
