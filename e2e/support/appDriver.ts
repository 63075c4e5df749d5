import type { Page, Route } from '@playwright/test';

import { getTranslator } from '@/i18n';
import type { Facility, FacilityType } from '@/types/api';
import type { Language } from '@/types/device';
import type { RootStackParamList } from '@/types/navigation';

import type { FakeDeviceChanges } from '../../dev/fakes/fakeDevice';
import { PHONE_FRAME_QUERY } from '../../dev/preview/previewConstants';
import { type PhoneState, preparePhone } from './browserState';
import { type CaptureOptions, captureScene } from './captureScene';
import { createTextPattern } from './createTextPattern';
import { API_URL } from './environment';
import { waitForStableLayout } from './waitForStableLayout';

/** A JSON body, an HTTP error status, or a request that is never answered. */
type MockResponse = object | number | 'pending';

interface LaunchOptions extends PhoneState {
  /** Replaces the server's responses, by path. */
  responses?: Record<string, MockResponse>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

async function fulfillRoute(route: Route, response: MockResponse): Promise<void> {
  if (response === 'pending') return;
  await route.fulfill(
    typeof response === 'number' ? { status: response, json: {} } : { json: response },
  );
}

/** Drives the app and the simulated phone in one page. */
export function createAppDriver(page: Page, language: Language) {
  async function mockResponse(path: string | RegExp, response: MockResponse): Promise<void> {
    await page.route(
      ({ origin, pathname }) =>
        origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname)),
      (route) => fulfillRoute(route, response),
    );
  }

  async function loadApp(): Promise<void> {
    await page.goto(`/${PHONE_FRAME_QUERY}`);
    await page.waitForFunction(
      () => {
        const { navigation, store } = window.shirubePreview;
        return navigation.isReady() && store.getState().dataPack.status !== 'loading';
      },
      undefined,
      { timeout: 60_000 },
    );
  }

  return {
    page,
    language,
    t: getTranslator(language),
    notificationBanner: page.getByRole('complementary', { name: 'Notification' }),
    mockResponse,

    /** Unlike `page.getByText`, it matches Japanese and measurements as the app wraps them. */
    getByText: (text: string, options?: { exact: boolean }) =>
      page.getByText(createTextPattern(text, options)),

    async launchApp({ responses = {}, ...phoneState }: LaunchOptions = {}): Promise<void> {
      await preparePhone(page, language, phoneState);
      for (const [path, response] of Object.entries(responses)) await mockResponse(path, response);
      await loadApp();
    },

    async relaunchApp(): Promise<void> {
      await page.evaluate(() => window.shirubePreview.store.persistence.flushWrites());
      await loadApp();
    },

    updateDevice: (changes: FakeDeviceChanges) =>
      page.evaluate((argument) => window.shirubePreview.updateDevice(argument), changes),

    async openScreen<Name extends keyof RootStackParamList>(
      name: Name,
      params?: RootStackParamList[Name],
    ): Promise<void> {
      const route: { name: string; params?: object } = { name, params };
      await page.evaluate(
        (payload) => window.shirubePreview.navigation.dispatch({ type: 'NAVIGATE', payload }),
        route,
      );
      await page.evaluate(waitForStableLayout);
    },

    async findFacility(name: string, type: FacilityType = 'shelter'): Promise<Facility> {
      const facilities = await page.evaluate(
        () => window.shirubePreview.services.dataPack.getLoadedPack()?.facilityIndex.facilities,
      );
      const facility = facilities?.find((item) => item.name === name && item.type === type);
      if (!facility) throw new Error(`the loaded pack has no ${type} named "${name}"`);
      return facility;
    },

    /** `x` and `y` are points from the top left corner of the screen. */
    longPressMap: (x: number, y: number) => page.mouse.click(x, y, { button: 'right' }),

    captureScene: (sceneName: string, options?: CaptureOptions) =>
      captureScene(page, language, sceneName, options),
  };
}
