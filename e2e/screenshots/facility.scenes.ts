import type { FacilityType } from '@/types/api';

import { LONGEST_SHELTER_NAME } from '../support/demoCity';
import { showOpenStatuses } from '../support/facilityStatuses';
import { expect, test } from '../support/fixtures';
import { createScrollOptions } from '../support/scrolling';

test('facility detail', async ({ app, page, t }) => {
  async function openDetail(name: string, type: FacilityType) {
    const { id } = await app.findFacility(name, type);
    await app.openScreen('FacilityDetail', { facilityId: id });
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await app.launchApp();
  await showOpenStatuses(app, [
    ['市立図書館', 'open'],
    [LONGEST_SHELTER_NAME, 'full'],
  ]);

  await openDetail('市立図書館', 'shelter');
  await app.captureScene('shelter');

  await openDetail(LONGEST_SHELTER_NAME, 'shelter');
  await page.getByRole('switch', { name: t('facility.favourite.save') }).click();
  await app.captureScene('long-name-full');

  // About 120 m west of the AED, so that the map shows the position too.
  const aed = await app.findFacility('みなも郵便局', 'aed');
  await app.updateDevice({ position: { lat: aed.lat, lon: aed.lon - 0.0013 } });
  await openDetail(aed.name, 'aed');
  await app.captureScene('aed');

  await app.updateDevice({ connectionType: 'none', permissions: { location: 'denied' } });
  await openDetail('みなも中央公園', 'emergency_shelter');
  await app.captureScene('emergency-site-offline');

  await openDetail('総合福祉会館', 'shelter');
  await app.captureScene('restricted');
  const addressLabel = t('facility.publishedTextLabel', { label: t('facility.detail.address') });
  const toolbar = page.getByRole('button', { name: t('common.back'), exact: true }).locator('..');
  await app.captureScene('scrolled', createScrollOptions(app.getByText(addressLabel), toolbar));

  await app.openScreen('FacilityDetail', { facilityId: 'removed' });
  await app.captureScene('no-longer-listed');
});
