import { existsSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, type Language } from '../../src/i18n/languages';
import { REPOSITORY_ROOT } from '../e2e/support/paths';
import { STATES } from './states';
import { writeSheet, type Frame } from './support/sheet';
import {
  DISPLAYS,
  getScreenshotPath,
  OUTPUT_DIRECTORY,
  SELECTED_LANGUAGES,
  type DisplayName,
} from './variants';

const DOCS_IMAGE_DIRECTORY = path.join(REPOSITORY_ROOT, 'docs/images');
const REVIEW_SHEET_WIDTH = 2600;
const REVIEW_SHEET_HEIGHT = 1800;

function getFrame(
  stateName: string,
  language: Language = 'en',
  displayName: DisplayName = 'phone',
): Frame {
  return {
    path: getScreenshotPath(stateName, language, displayName),
    display: DISPLAYS[displayName],
  };
}

const DOCS_SHEETS = {
  overview: {
    columnCount: 5,
    frames: ['onboarding-privacy', 'home-connected', 'locations', 'geoip-protected', 'aliases'].map(
      (name) => getFrame(name),
    ),
  },
  screens: {
    columnCount: 5,
    frames: [
      'home-disconnected',
      'home-reconnecting',
      'home-captive-portal',
      'home-pause-sheet',
      'locations-offline',
      'paywall',
      'aliases-empty',
      'new-alias-created',
      'settings',
      'stored-data',
    ].map((name) => getFrame(name)),
  },
  languages: {
    columnCount: 4,
    frames: [
      getFrame('onboarding-privacy', 'es'),
      getFrame('locations', 'pt-BR'),
      getFrame('paywall', 'fr'),
      getFrame('settings', 'ru'),
      getFrame('home-connected', 'ja'),
      getFrame('aliases', 'ar'),
      getFrame('home-reconnecting', 'he'),
      getFrame('language'),
    ],
  },
};

async function writeReviewSheets(language: Language, displayName: DisplayName): Promise<void> {
  const frames = STATES.map(({ name }) => ({
    ...getFrame(name, language, displayName),
    caption: name,
  })).filter((frame) => existsSync(frame.path));
  const { width, height } = DISPLAYS[displayName];
  const columnCount = Math.floor(REVIEW_SHEET_WIDTH / width);
  const frameCount = columnCount * Math.floor(REVIEW_SHEET_HEIGHT / height);
  for (let index = 0; index * frameCount < frames.length; index++) {
    await writeSheet(
      path.join(OUTPUT_DIRECTORY, `${language}-${displayName}-${index + 1}.jpg`),
      frames.slice(index * frameCount, (index + 1) * frameCount),
      columnCount,
    );
  }
}

/** The committed sheets in docs/images/ change only in a run of every language. */
export default async function writeContactSheets(): Promise<void> {
  const displayNames = Object.keys(DISPLAYS) as DisplayName[];
  for (const language of SELECTED_LANGUAGES) {
    await Promise.all(displayNames.map((displayName) => writeReviewSheets(language, displayName)));
  }
  if (SELECTED_LANGUAGES.length < LANGUAGES.length) return;
  for (const [name, { frames, columnCount }] of Object.entries(DOCS_SHEETS)) {
    if (!frames.every((frame) => existsSync(frame.path))) continue;
    await writeSheet(path.join(DOCS_IMAGE_DIRECTORY, `${name}.webp`), frames, columnCount);
  }
}
