import type { Page } from '@playwright/test';

import { DEMO_POINTS } from '../support/demoCity';
import { expect, test } from '../support/fixtures';

/** Holds the pointer down, as a finger would, until Hazard Check opens. */
async function longPressOwnPosition(page: Page) {
  await page.getByAltText('Your position').hover({ force: true });
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Hazard Check' })).toBeVisible();
  await page.mouse.up();
}

test('acceptance check 5: a long press in an inundation zone shows its depth and the banner', async ({
  app,
  page,
}) => {
  await app.launchApp({ device: { position: DEMO_POINTS.start, connectionType: 'none' } });

  await longPressOwnPosition(page);

  await expect(app.getByText('0.5–3.0 m', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /at marked point, .*Inundation 0.5–3.0 m/ }),
  ).toBeVisible();
});

test('acceptance check 6: a long press outside all coverage shows that there is no data', async ({
  app,
  page,
}) => {
  await app.launchApp({
    device: { position: DEMO_POINTS.neighbouringTown, connectionType: 'none' },
  });

  await longPressOwnPosition(page);

  await expect(page.getByRole('heading', { name: 'No data for this location' })).toBeVisible();
});

test('keeps the base map around a position outside the city for use offline', async ({
  app,
  page,
}) => {
  const missingTilesNotice = page.getByText('No detailed map saved');
  await app.launchApp({
    device: { position: DEMO_POINTS.neighbouringTown, connectionType: 'none' },
  });
  await expect(missingTilesNotice).toBeVisible();

  await app.updateDevice({ connectionType: 'cellular' });
  await expect(missingTilesNotice).toBeHidden();
  await app.updateDevice({ connectionType: 'none' });
  await app.relaunchApp();

  await expect(
    page.getByRole('button', { name: /where you are, No data for this location/ }),
  ).toBeVisible();
  await expect(missingTilesNotice).toBeHidden();
});
