import { type Browser, type BrowserContext, expect, test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/types/device';

import { type AppDriver, createAppDriver } from './appDriver';
import { discardChangedPack } from './browserState';
import { PREVIEW_URL } from './environment';
import { preserveMediaQueryEvents } from './preserveMediaQueryEvents';
import { DEFAULT_DISPLAY } from './variants';
import { watchConsole } from './watchConsole';

export interface ProjectOptions {
  language: Language;
}

interface TestFixtures extends ProjectOptions {
  app: AppDriver;
  /** The app on another phone, which shares only the server. */
  secondApp: AppDriver;
  t: TFunction;
}

async function createPhoneContext(browser: Browser): Promise<BrowserContext> {
  const context = await browser.newContext({
    baseURL: PREVIEW_URL,
    viewport: DEFAULT_DISPLAY.viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Tokyo',
  });
  // Unconnected, Metro's sockets cannot reload the page when a file is saved during a run.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await context.addInitScript(preserveMediaQueryEvents);
  return context;
}

export const test = baseTest.extend<TestFixtures, { phoneContext: BrowserContext }>({
  language: ['en', { option: true }],

  // A worker's tests share one context, and with it the installed pack. A launch resets the rest.
  phoneContext: [
    async ({ browser }, provide) => provide(await createPhoneContext(browser)),
    { scope: 'worker' },
  ],

  page: async ({ phoneContext }, provide) => {
    const page = await phoneContext.newPage();
    const consoleMessages = watchConsole(page);
    await provide(page);
    await discardChangedPack(page);
    await page.close();
    expect([...new Set(consoleMessages)], 'console warnings and errors').toEqual([]);
  },

  app: ({ page, language }, provide) => provide(createAppDriver(page, language)),

  secondApp: async ({ browser, language }, provide) => {
    const context = await createPhoneContext(browser);
    await provide(createAppDriver(await context.newPage(), language));
    await context.close();
  },

  t: ({ app }, provide) => provide(app.t),
});

export { expect };
