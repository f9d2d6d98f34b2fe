import path from 'node:path';

import { LANGUAGES, type Language } from '../../src/i18n/languages';
import { REPOSITORY_ROOT } from '../e2e/support/paths';
import type { ScreenState } from './support/screen-state';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'artifacts/screenshots');

export const DISPLAYS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  'large-text': { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
  'small-large-text': { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 2 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, fontScale: 1 },
};

export type DisplayName = keyof typeof DISPLAYS;
export type Display = (typeof DISPLAYS)[DisplayName];

/** SCREENSHOT_LANGUAGES is a comma-separated filter. CI sets it to `en`. */
export const SELECTED_LANGUAGES = LANGUAGES.filter(
  (language) => process.env.SCREENSHOT_LANGUAGES?.split(',').includes(language) ?? true,
);

/** Hebrew stands for the right-to-left layouts, and Russian for the longest words. */
export function getDisplayNames({ isMain }: ScreenState, language: Language): DisplayName[] {
  if (language === 'en') {
    return isMain ? (Object.keys(DISPLAYS) as DisplayName[]) : ['phone', 'small', 'large-text'];
  }
  if (language === 'ru' && isMain) return ['phone', 'small', 'large-text'];
  return isMain || language === 'he' || language === 'ru' ? ['phone', 'small'] : [];
}

export function getScreenshotPath(stateName: string, language: Language, display: DisplayName) {
  return path.join(OUTPUT_DIRECTORY, `${language}-${display}`, `${stateName}.jpg`);
}
