import type { Locator } from '@playwright/test';

import type { CaptureOptions } from './captureScene';

/** Captures the scene with `locator` scrolled to 8 points below the top. */
export function createScrollOptions(locator: Locator): CaptureOptions {
  return {
    prepareVariant: () =>
      locator.evaluate((element) => {
        element.style.scrollMarginTop = '8px';
        element.scrollIntoView();
      }),
  };
}
