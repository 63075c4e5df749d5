import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  createNoticePage,
  createParentsHome,
  ORDER,
  SEDIMENT_ALERT,
} from '../support/sceneNotices';
import { waitForStableLayout } from '../support/waitForStableLayout';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const REGULAR_STATUS_BAR_HEIGHT = 47;

async function setDisplay(page: Page, viewport: typeof SMALL_VIEWPORT, fontScale: number) {
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.shirubePreview.setFontScale(scale), fontScale);
  await page.evaluate(waitForStableLayout);
}

async function expectAboveTabBar(element: Locator) {
  const tabBarTop = (await element.page().getByRole('tablist').boundingBox())!.y;
  await expect
    .poll(() => element.evaluate((node) => node.getBoundingClientRect().bottom))
    .toBeLessThan(tabBarTop);
}

function launchWithThreeAlerts(app: AppDriver) {
  return app.launchApp({
    storedNotices: [
      ORDER,
      SEDIMENT_ALERT,
      { ...ORDER, id: 'order-2', alertLevel: 3, level: 'warning' },
    ],
    storedState: { watchAreas: { places: [createParentsHome('en')] } },
    responses: { '/notices': createNoticePage([]) },
  });
}

/** At 200% text the advice card exceeds the half-open sheet, so the sheet opens fully. */
async function launchWithExpandedAdvice(app: AppDriver, collapseLabel: string) {
  await launchWithThreeAlerts(app);
  await setDisplay(app.page, REGULAR_VIEWPORT, 2);
  await expect(app.page.getByRole('button', { name: collapseLabel })).toBeAttached();
}

async function launchOnSmallPhone(app: AppDriver, alertLevel: number) {
  await app.page.setViewportSize(SMALL_VIEWPORT);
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

  await expect(page.getByRole('heading', { name: 'Hourly weather' })).toBeInViewport();
});

test('the expanded sheet shows the type chips and the hazard chips on a small phone', async ({
  app,
  page,
  t,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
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

    await expectAboveTabBar(page.getByText(/upper floor/));
    await expectAboveTabBar(page.getByRole('button', { name: /^Route/ }));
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

for (const view of ['favourites', 'site']) {
  test(`the expanded ${view} view lists the alerts whose banners it covers`, async ({
    app,
    page,
    t,
  }) => {
    await app.launchApp({
      storedNotices: [ORDER],
      responses: { '/notices': createNoticePage([]) },
    });
    const { id } = await app.findFacility('川端会館');
    await page.evaluate(
      (payload) => window.shirubePreview.store.dispatch({ type: 'map/setSheetView', payload }),
      view === 'site' ? { kind: view, facilityIds: [id] } : { kind: view },
    );
    await expect(page.getByRole('heading', { name: /^Everyone/ })).toBeHidden();
    await page.evaluate(waitForStableLayout);

    await pressButton(page, t('map.sheet.expand'));

    // The covered banner on the map, and its copy in the sheet.
    await expect(page.getByRole('button', { name: /^Alert level 4/ })).toHaveCount(2);
  });
}

test('the sheet that opened fully for advice returns to half height in Favourites', async ({
  app,
  page,
  t,
}) => {
  await launchWithExpandedAdvice(app, t('map.sheet.collapse'));

  await pressButton(page, t('map.favourites.title'));

  await expect(page.getByRole('button', { name: t('map.sheet.expand') })).toBeAttached();
  await expectAboveTabBar(page.getByRole('heading', { name: 'Favourites', exact: true }));
});

test('with several alerts, the sheet returns to half height once the advice fits', async ({
  app,
  page,
  t,
}) => {
  await launchWithExpandedAdvice(app, t('map.sheet.collapse'));

  await setDisplay(page, REGULAR_VIEWPORT, 1);

  await expect(page.getByRole('button', { name: t('map.sheet.expand') })).toBeAttached();
});

test('the expanded sheet stays below the status bar after a resize', async ({ app, page, t }) => {
  await launchOnSmallPhone(app, 4);
  const card = page.getByRole('heading', { name: /^Everyone/ });
  const handle = page.getByRole('button', { name: t('map.sheet.collapse') });
  await expect(card).toBeVisible();

  // The snap races with the new snap points, so one resize can pass by chance.
  for (let resizeCount = 0; resizeCount < 4; resizeCount += 1) {
    await setDisplay(page, REGULAR_VIEWPORT, 1);
    await setDisplay(page, SMALL_VIEWPORT, 1);
    await setDisplay(page, REGULAR_VIEWPORT, 2);

    await expect
      .poll(() => handle.evaluate((node) => node.parentElement!.getBoundingClientRect().top))
      .toBeGreaterThanOrEqual(REGULAR_STATUS_BAR_HEIGHT);
  }
});

test('the half-open sheet shows most of the first hazard chip on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);

  await app.launchApp();

  await expect(page.getByRole('checkbox', { name: 'Flood', exact: true })).toBeInViewport({
    ratio: 0.6,
  });
});

test('at 200% text, the first distance is above the tab bar under a note', async ({
  app,
  page,
}) => {
  await app.launchApp({ device: { isPositioningEnabled: false } });

  await setDisplay(page, REGULAR_VIEWPORT, 2);

  await expectAboveTabBar(page.getByText(/^\d+\sm$/).first());
});

test('at 200% text, the hazard banner is whole under an order', async ({ app, page, t }) => {
  await app.launchApp({
    storedNotices: [
      {
        ...ORDER,
        translations: {
          en: { ...ORDER.translations.en, areaName: 'Honmachi, Sakaemachi and Konyamachi' },
        },
      },
    ],
    device: { permissions: { location: 'denied' } },
    responses: { '/notices': createNoticePage([]) },
  });

  await setDisplay(page, REGULAR_VIEWPORT, 2);

  await expect(page.getByText(/^Inundation/)).toBeInViewport({ ratio: 1 });
  // `toBeInViewport` also passes for a banner behind the expanded sheet.
  await expect(page.getByRole('button', { name: t('map.sheet.expand') })).toBeAttached();
});

test('the half-open sheet shows the lost-notice warning and the whole advice', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 430, height: 932 });

  await app.launchApp({
    device: { connectionType: 'none' },
    storedNotices: [ORDER],
    storedState: { notices: { receivedIds: [ORDER.id, 'lost-1'], readIds: [] } },
  });

  await expectAboveTabBar(page.getByText('Alerts may be out of date'));
  await expectAboveTabBar(page.getByText(/upper floor/));
  await expect(page.getByRole('button', { name: 'Expand the list' })).toBeAttached();
});

test('a filter from Hazard Check scrolls its chip into view', async ({ app, page }) => {
  await app.launchApp();

  await page.evaluate(() => {
    window.shirubePreview.store.dispatch({
      type: 'map/showFacilitiesForHazard',
      payload: { hazardType: 'earthquake', point: null },
    });
  });

  await expect(page.getByRole('checkbox', { name: 'Earthquake' })).toBeInViewport({ ratio: 1 });
});

test('at 200% text, the list of three alerts is whole', async ({ app, page, t }) => {
  await launchWithThreeAlerts(app);
  await pressButton(page, t('alerts.banner.showMore', { hiddenCount: 1 }));

  await setDisplay(page, REGULAR_VIEWPORT, 2);

  await expect(page.getByText(/^Around Parents/)).toBeInViewport({ ratio: 1 });
});
