import type { OpenStatus, PublishedNotice } from '@/types/api';

import type { AppDriver } from '../support/appDriver';
import { NEAREST_SHELTER_NAME } from '../support/demoCity';
import { expect, test } from '../support/fixtures';
import {
  createNoticePage,
  createParentsHome,
  getRelativeTimestamp,
  ORDER,
  replaceNotices,
  SEDIMENT_ALERT,
} from '../support/sceneNotices';
import { scrollToElement } from '../support/scrolling';
import { waitForStableLayout } from '../support/waitForStableLayout';

const SEVERAL_ALERTS: PublishedNotice[] = [
  ORDER,
  SEDIMENT_ALERT,
  { ...ORDER, id: 'order-2', alertLevel: 3, level: 'warning' },
];

function launchWithOrder(app: AppDriver) {
  return app.launchApp({
    storedNotices: [ORDER],
    storedState: {
      watchAreas: { places: [createParentsHome(app.language)] },
      notices: { receivedIds: [ORDER.id], readIds: [] },
    },
    responses: { '/notices': createNoticePage([]), '/push/tokens': 'pending' },
  });
}

/** Reports every shelter and emergency site as `openStatus`; the app fetches when it reconnects. */
async function reportStatuses(app: AppDriver, openStatus: OpenStatus) {
  const facilities = await app.page.evaluate(
    () => window.shirubePreview.services.dataPack.getLoadedPack()?.facilityIndex.facilities ?? [],
  );
  const statuses = facilities
    .filter(({ type }) => type !== 'aed')
    .map(({ id }) => ({ facilityId: id, openStatus, updatedAt: getRelativeTimestamp(-15) }));
  await app.updateDevice({ connectionType: 'none' });
  await app.mockResponse('/facilities/status', { statuses });
  await Promise.all([
    app.page.waitForResponse(/facilities\/status/),
    app.updateDevice({ connectionType: 'wifi' }),
  ]);
}

test('orders on the map', async ({ app, page, t }) => {
  await launchWithOrder(app);
  await reportStatuses(app, 'open');
  await app.captureScene('map-level-4');

  await replaceNotices(app, [{ ...ORDER, alertLevel: 5 }]);
  await app.captureScene('map-level-5');

  await replaceNotices(app, [{ ...ORDER, isDrill: true, hazardTypes: ['tsunami'] }]);
  await app.captureScene('map-tsunami-drill');

  await replaceNotices(app, [SEDIMENT_ALERT]);
  await app.captureScene('map-saved-place');

  await replaceNotices(app, SEVERAL_ALERTS);
  await app.captureScene('map-several');

  await page.getByRole('button', { name: t('alerts.banner.showMore', { hiddenCount: 1 }) }).click();
  await app.captureScene('map-several-expanded');
});

test('several alerts in the expanded sheet', async ({ app, page, t }) => {
  const expandButton = page.getByRole('button', { name: t('map.sheet.expand') });
  const banners = page.getByRole('button', { name: t('alerts.banner.subjects.level3') });
  await launchWithOrder(app);
  await replaceNotices(app, SEVERAL_ALERTS);

  await app.captureScene('map-several-listed', {
    prepareVariant: async () => {
      if (await expandButton.isVisible()) await expandButton.click();
      await page.evaluate(waitForStableLayout);
      await scrollToElement(banners.last());
    },
  });
});

test('degraded answers', async ({ app, page, t }) => {
  await launchWithOrder(app);
  await app.openScreen('NoticeDetail', { noticeId: ORDER.id });
  await page.getByRole('button', { name: t('alerts.detail.showOnMap') }).click();
  await app.captureScene('map-area');

  await page.getByRole('button', { name: t('map.hideHighlightedArea') }).click();
  await reportStatuses(app, 'full');
  await expect(app.getByText(t('alerts.advice.noDestination'))).toBeVisible();
  await app.captureScene('map-no-facility');

  await app.updateDevice({ permissions: { location: 'denied' } });
  await app.captureScene('map-no-position');
});

test('an order with a lost notice', async ({ app, t }) => {
  await app.launchApp({
    device: { connectionType: 'none' },
    storedNotices: [ORDER],
    storedState: { notices: { receivedIds: [ORDER.id, 'lost-1'], readIds: [] } },
  });
  await expect(app.getByText(t('common.lostNotices.title'))).toBeVisible();
  await app.captureScene('map-lost-notice');
});

test('target warnings', async ({ app }) => {
  await launchWithOrder(app);
  await reportStatuses(app, 'open');
  await app.openScreen('FacilityDetail', { facilityId: (await app.findFacility('川端会館')).id });
  await app.captureScene('target-not-listed');

  const facilityId = (await app.findFacility(NEAREST_SHELTER_NAME)).id;
  await reportStatuses(app, 'closed');
  await app.openScreen('Route', { facilityId });
  await app.captureScene('target-closed');

  await app.openScreen('Compass', { facilityId });
  await reportStatuses(app, 'full');
  await app.captureScene('target-full');
});
