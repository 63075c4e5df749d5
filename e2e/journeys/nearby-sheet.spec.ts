import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

// Jest replaces the sheet with a mock, so its gestures are tested here.
test('dragging and scrolling the sheet reaches the weather below the last row', async ({
  app,
  page,
  t,
}) => {
  await app.launchApp();

  await page.getByRole('heading', { name: t('map.nearby.title') }).hover();
  await page.mouse.down();
  await page.mouse.move(60, 80, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('map.sheet.collapse') })).toBeAttached();
  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 3000);

  await expect(page.getByRole('heading', { name: 'Next 12 hours' })).toBeInViewport();
});

test('the expanded sheet shows the type chips and the hazard chips on a small phone', async ({
  app,
  page,
  t,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();

  await pressButton(page, t('map.sheet.expand'));

  await expect(page.getByRole('checkbox', { name: 'Flood' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'AED' })).toBeInViewport({ ratio: 1 });
});
