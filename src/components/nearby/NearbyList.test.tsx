import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  createFacility,
  createPoint,
  createTimestamp,
  TEST_CITY_HALL,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/support/controls';
import { getFacilityRow, listFacilityRowNames } from '../../../test/support/facilityRows';

describe('a Nearby row', () => {
  it('is read out with its reading, type, distance, bearing, status and hazards', async () => {
    await renderApp();

    expect(getFacilityRow('東小学校')).toHaveAccessibleName(
      '東小学校, Higashi Shogakko, Evacuation shelter, 300 m, North, Status unknown, Suits: Flood, Earthquake',
    );
  });

  it.each([
    [{ hazards: ['flood', 'tsunami'] }, /Suits: Flood, Tsunami/],
    [{ hazards: [] }, /Hazards not stated/],
    [{ isRestricted: true }, /Restricted/],
    [{ type: 'aed', aedHours: '24時間' }, /24 hours/],
  ])('shows %j', async (fields, expectedText) => {
    await renderApp({ pack: { facilities: [createFacility(fields)] } });

    expect(getFacilityRow('東小学校')).toHaveTextContent(expectedText);
  });

  it('has no romanised reading in Japanese', async () => {
    await renderApp({ language: 'ja' });

    expect(getFacilityRow('東小学校')).not.toHaveTextContent(/Higashi/);
  });

  it.each([
    [49, /300 m/],
    [60, /240 m/],
  ])('after a move of %d m shows %s', async (distanceM, expectedText) => {
    const app = await renderApp();

    await app.updateDevice({ position: createPoint(distanceM) });

    expect(getFacilityRow('東小学校')).toHaveTextContent(expectedText);
  });
});

describe('the Nearby chips', () => {
  it.each([
    ['the sheet', false],
    ['the screen-reader list', true],
  ])('start with the facility types in %s', async (_name, isScreenReaderEnabled) => {
    await renderApp({ device: { isScreenReaderEnabled } });

    const [shelterChip, siteChip, aedChip, floodChip] = screen.getAllByRole('checkbox');

    expect(shelterChip).toHaveAccessibleName('Shelter');
    expect(siteChip).toHaveAccessibleName('Emergency site');
    expect(aedChip).toHaveAccessibleName('AED');
    expect(floodChip).toHaveAccessibleName('Flood');
  });

  it.each([
    ['Shelter', ['中央公園', '本町郵便局']],
    ['Flood', ['東小学校']],
    ['Earthquake', ['東小学校', '中央公園']],
  ])('filter the list when %s is pressed', async (name, expectedNames) => {
    const app = await renderApp();

    await app.user.press(screen.getByRole('checkbox', { name }));

    expect(listFacilityRowNames()).toEqual(expectedNames);
  });

  it('can be reset when nothing matches', async () => {
    const app = await renderApp();
    await app.user.press(screen.getByRole('checkbox', { name: 'Landslide' }));

    await app.user.press(screen.getByRole('button', { name: 'Show all facilities' }));

    expect(listFacilityRowNames()).toHaveLength(3);
  });
});

describe('the origin of Nearby', () => {
  it('is city hall when location is denied', async () => {
    await renderApp({
      device: { permissions: { location: 'denied' } },
      pack: { facilities: [createFacility(TEST_CITY_HALL)] },
    });

    expect(getFacilityRow('東小学校')).toHaveAccessibleName(/, 0 m, /);
  });

  it.each([
    [{ permissions: { location: 'denied' } }, 'No location access.'],
    [{ position: null }, 'Finding your position.'],
    [{ isPositioningEnabled: false }, 'Location unknown.'],
    [{ fixAgeMs: 600_000 }, 'Distances are from your position at 14:10.'],
  ])('is stated for %j', async (device, expectedText) => {
    await renderApp({ device });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    { permissions: { location: 'denied' } },
    { position: null },
    { isPositioningEnabled: false },
  ])('is named as city hall for %j', async (device) => {
    await renderApp({ device });

    expect(screen.getByText('Distances from city hall.')).toBeVisible();
  });

  it('gets the nearest facility at any distance when none is within 5 km', async () => {
    await renderApp({ device: { position: createPoint(80_000, 180) } });

    expect(screen.getByText('No facilities within 5 km')).toBeVisible();
    expect(listFacilityRowNames()).toEqual(['本町郵便局']);
  });
});

describe('the Favourites view', () => {
  async function renderFavourites(facilityIds) {
    const records = facilityIds.map((facilityId) => ({
      facilityId,
      facilityName: '旧体育館',
      addedAt: createTimestamp(),
    }));
    const app = await renderApp({ storedState: { favourites: { records } } });
    await app.user.press(screen.getByRole('button', { name: 'Favourites' }));
    return app;
  }

  it('lists the favourites, nearest first', async () => {
    await renderFavourites(['aed-1', 'site-1']);

    expect(listFacilityRowNames()).toEqual(['中央公園', '本町郵便局']);
  });

  it('says when there are none', async () => {
    await renderFavourites([]);

    expect(screen.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
  });

  it('labels a favourite that the pack has dropped', async () => {
    await renderFavourites(['removed']);

    expect(screen.getByText('No longer listed')).toBeVisible();
  });

  it('removes a favourite that the pack has dropped', async () => {
    const app = await renderFavourites(['removed']);

    await pressButton(app, 'Remove 旧体育館 from favourites');

    expect(screen.queryByText('旧体育館')).toBeNull();
  });

  it('closes on the Android back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderApp();
    const platformName = jest.replaceProperty(Platform, 'OS', 'android');
    await app.user.press(screen.getByRole('button', { name: 'Favourites' }));
    platformName.restore();

    await act(async () => addBackListener.mock.lastCall[1]());

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  });

  it('returns to Nearby', async () => {
    const app = await renderFavourites([]);

    await app.user.press(screen.getByRole('button', { name: 'Back to Nearby' }));

    expect(listFacilityRowNames()).toHaveLength(3);
  });
});
