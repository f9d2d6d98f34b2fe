import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';

export default defineConfig(e2eConfig, {
  globalSetup: '../e2e/global-setup.ts',
  globalTeardown: './contact-sheets.ts',
  outputDir: '../../artifacts/screenshot-failures',
  fullyParallel: true,
});
