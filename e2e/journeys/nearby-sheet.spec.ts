import type { AppDriver } from '../support/appDriver';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  createNoticePage,
  createParentsHome,
  ORDER,
  SEDIMENT_ALERT,
} from '../support/sceneNotices';

async function launchOnSmallPhone(app: AppDriver, alertLevel: number) {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp({
    storedNotices: [{ ...ORDER, alertLevel }],
    responses: { '/notices': createNoticePage([]) },
  });
}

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

for (const alertLevel of [3, 4, 5]) {
  test(`level ${alertLevel} advice opens above the tab bar on a small phone`, async ({
    app,
    page,
  }) => {
    await launchOnSmallPhone(app, alertLevel);

    const tabBarTop = (await page.getByRole('tablist').boundingBox())!.y;
    for (const element of [
      page.getByText(/upper floor/),
      page.getByRole('button', { name: /^Route/ }),
    ]) {
      await expect
        .poll(() => element.evaluate((node) => node.getBoundingClientRect().bottom))
        .toBeLessThan(tabBarTop);
    }
  });
}

test('collapsing the sheet restores the hazard banner that an order replaced', async ({
  app,
  page,
}) => {
  await launchOnSmallPhone(app, 4);

  await page.getByRole('heading', { name: /^Everyone/ }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 490, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Risks where you are/ })).toBeInViewport();
});

test('the expanded sheet lists the alerts whose banners it covers', async ({ app, page, t }) => {
  await app.launchApp({
    storedNotices: [ORDER, SEDIMENT_ALERT],
    storedState: { watchAreas: { places: [createParentsHome('en')] } },
    responses: { '/notices': createNoticePage([]) },
  });

  await pressButton(page, t('map.sheet.expand'));

  // The covered banner on the map, and its copy in the sheet.
  await expect(page.getByRole('button', { name: /Landslide risk/ })).toHaveCount(2);
});
