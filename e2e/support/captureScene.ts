import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/spacing';
import type { Language } from '@/types/device';

import { ROOT_DIRECTORY } from './environment';
import { findLayoutFaults } from './findLayoutFaults';
import { findWrappingFaults } from './findWrappingFaults';
import { DEFAULT_DISPLAY, type Display, selectVariants } from './variants';
import { waitForStableLayout } from './waitForStableLayout';

export interface CaptureOptions {
  /** Runs in each variant before its picture is taken, for example to scroll. */
  prepareVariant?: () => Promise<unknown>;
}

async function applyDisplay(
  page: Page,
  { colorScheme, viewport, fontScale }: Display,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.shirubePreview.setFontScale(scale), fontScale);
  await page.evaluate(waitForStableLayout);
}

/** Writes `screenshots/<feature>/<sceneName>.<variant>.png`; the scene's file names the feature. */
export async function captureScene(
  page: Page,
  language: Language,
  sceneName: string,
  { prepareVariant }: CaptureOptions = {},
): Promise<void> {
  const featureName = path.basename(test.info().file).replace(/\..*/, '');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', featureName);

  for (const variant of selectVariants().filter((candidate) => candidate.language === language)) {
    await applyDisplay(page, variant);
    if (prepareVariant) {
      await prepareVariant();
      await page.evaluate(waitForStableLayout);
    }
    const fileName = `${sceneName}.${variant.name}.png`;
    await page.screenshot({ path: path.join(outputDirectory, fileName), animations: 'disabled' });
    const faults = [
      ...(await page.evaluate(findLayoutFaults, MIN_TOUCH_SIZE)),
      ...(await page.evaluate(findWrappingFaults)),
    ];
    expect.soft(faults, `layout faults in ${fileName}`).toEqual([]);
  }
  await applyDisplay(page, DEFAULT_DISPLAY);
}
