import { test as base, expect, type Page } from '@playwright/test';

import { startApiServer, type ApiServer } from './support/api-server';
import { completeOnboarding, purchaseSubscription } from './support/app-actions';

const API_STARTUP_TIMEOUT_MS = 120_000;

/** Chromium logs this when a tunnel change replaces the event socket during its handshake. */
const ABORTED_HANDSHAKE_MESSAGE = /WebSocket is closed before the connection is established/;

type TestFixtures = {
  /** Any other console error or warning fails the test. Chromium logs each failed request. */
  expectedConsoleMessages: RegExp[];
  /** Opens a new installation of the app: a page with empty storage that has not navigated yet. */
  installApp: () => Promise<Page>;
  /** On Home, on the free plan. */
  onboardedPage: Page;
  /** On Home, on the Plus plan. */
  subscriberPage: Page;
};

export const test = base.extend<TestFixtures, { api: ApiServer }>({
  api: [
    async ({}, provide) => {
      const api = await startApiServer();
      await provide(api);
      await api.stop();
    },
    { scope: 'worker', timeout: API_STARTUP_TIMEOUT_MS },
  ],

  baseURL: ({}, provide) => provide(process.env.E2E_APP_URL),

  expectedConsoleMessages: ({}, provide) => provide([ABORTED_HANDSHAKE_MESSAGE]),

  installApp: async ({ api, browser, expectedConsoleMessages }, provide) => {
    const pages: Page[] = [];
    const messages: string[] = [];

    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', (error) => messages.push(String(error.stack)));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await page.addInitScript((apiUrl) => {
        globalThis.duskwayOptions = { apiUrl, ...globalThis.duskwayOptions };
      }, api.url);
      pages.push(page);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    const unexpectedMessages = messages.filter(
      (message) => !expectedConsoleMessages.some((pattern) => pattern.test(message)),
    );
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },

  page: async ({ installApp }, provide) => provide(await installApp()),

  onboardedPage: async ({ page }, provide) => {
    await completeOnboarding(page);
    await provide(page);
  },

  subscriberPage: async ({ onboardedPage }, provide) => {
    await purchaseSubscription(onboardedPage);
    await provide(onboardedPage);
  },
});

export { expect };
