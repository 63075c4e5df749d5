import { createSquare } from '../../test/factories/geo';
import { pressButton } from '../support/controls';
import { DEMO_POINTS, NEAREST_SHELTER_NAME } from '../support/demoCity';
import { showOpenStatuses } from '../support/facilityStatuses';
import { expect, test } from '../support/fixtures';

test('map', async ({ app, page, t }) => {
  const pressChip = (name: string) => page.getByRole('checkbox', { name, exact: true }).click();
  await app.launchApp({ responses: { '/notices': { notices: [], cursor: '0', hasMore: false } } });
  await showOpenStatuses(app, [
    [NEAREST_SHELTER_NAME, 'open'],
    [NEAREST_SHELTER_NAME, 'open', 'emergency_shelter'],
    ['市民ふれあい広場', 'open', 'emergency_shelter'],
    ['みなも中央公園', 'closed', 'emergency_shelter'],
    ['市立図書館', 'full'],
  ]);
  await expect(app.getByText(t('facility.openStatuses.closed')).first()).toBeAttached();
  await app.captureScene('nearby');

  await pressButton(page, t('map.sheet.expand'));
  await app.captureScene('expanded');

  await pressChip(t('facility.hazardTypes.flood'));
  await app.captureScene('hazard-filter');

  await pressChip(t('facility.shortTypes.shelter'));
  await pressChip(t('facility.shortTypes.emergency_shelter'));
  await app.captureScene('no-match');

  await pressButton(page, t('map.nearby.resetFilter'));
  await pressButton(page, t('map.favourites.title'));
  await app.captureScene('no-favourites');
});

test('map without a current position', async ({ app, page, t }) => {
  await app.launchApp({ device: { permissions: { location: 'denied' } } });
  await expect(app.getByText(t('map.origin.denied'))).toBeVisible();
  await app.captureScene('location-denied');

  await app.updateDevice({ position: null, permissions: { location: 'granted' } });
  await expect(app.getByText(t('map.origin.searching'))).toBeVisible();
  await app.captureScene('no-fix');

  await app.updateDevice({
    position: DEMO_POINTS.start,
    fixAgeMs: 600_000,
    accuracyM: 90,
    connectionType: 'none',
  });
  await app.captureScene('offline-stale-fix');

  await app.updateDevice({ position: DEMO_POINTS.tokyoStation, fixAgeMs: 0, accuracyM: 8 });
  await expect(app.getByText(t('map.nearby.noneWithinRadius'))).toBeVisible();
  await app.captureScene('beyond-radius');

  await app.updateDevice({ position: DEMO_POINTS.start, isScreenReaderEnabled: true });
  await app.captureScene('screen-reader');
});

test('map with location services off', async ({ app, page, t }) => {
  await app.launchApp({ device: { isPositioningEnabled: false } });
  await expect(app.getByText(t('map.origin.unavailable'))).toBeVisible();
  await app.captureScene('location-unavailable');
});

test('map selections', async ({ app, page, t }) => {
  const dispatchAction = (type: string, payload: unknown) =>
    page.evaluate((action) => void window.shirubePreview.store.dispatch(action), { type, payload });
  await app.launchApp();
  const shelter = await app.findFacility(NEAREST_SHELTER_NAME, 'shelter');

  await dispatchAction('map/showFacilitiesForHazard', {
    hazardType: 'flood',
    point: { lat: 34.4176, lon: 138.0358 },
  });
  await app.captureScene('marked-point');

  await dispatchAction('map/moveCamera', { center: shelter, zoom: 16 });
  await page
    .getByRole('button', { name: t('map.markers.site', { name: shelter.name, otherCount: 1 }) })
    .click();
  await app.captureScene('site');

  await dispatchAction('map/showFacilitiesForHazard', { hazardType: null, point: null });
  await dispatchAction('map/highlightArea', {
    name: app.language === 'ja' ? '栄町・紺屋町' : 'Sakaemachi',
    geometry: createSquare(DEMO_POINTS.start, 700),
  });
  await app.captureScene('notice-area-and-clusters');

  await pressButton(page, t('map.hideHighlightedArea'));
  await pressButton(page, t('map.controls.recenter'));
  for (const [facilityId, facilityName] of [
    [shelter.id, shelter.name],
    ['removed', '旧みなも体育館'],
  ]) {
    await dispatchAction('favourites/addFavourite', {
      facilityId,
      facilityName,
      addedAt: new Date().toISOString(),
    });
  }
  await page.getByRole('button', { name: t('map.favourites.title') }).click();
  await app.captureScene('favourites');
});

test('facility search', async ({ app, page, t }) => {
  await app.launchApp();
  await app.openScreen('FacilitySearch');
  await app.captureScene('search-prompt');

  await page.getByRole('searchbox').fill(app.language === 'ja' ? 'センター' : 'senta');
  await expect(app.getByText(t('map.search.promptTitle'))).toBeHidden();
  await app.captureScene('search-results');

  await page.getByRole('searchbox').fill(app.language === 'ja' ? '動物園' : 'aquarium');
  await expect(app.getByText(t('map.search.noResultsTitle'))).toBeVisible();
  await app.captureScene('search-no-results');
});
