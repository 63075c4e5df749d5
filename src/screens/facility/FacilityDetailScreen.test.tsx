import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFacility, createFacilityStatus } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { pressButton } from '../../../test/support/controls';
import { getFacilityRow } from '../../../test/support/facilityRows';

const PARAMS = { facilityId: 'shelter-1' };

async function renderDetail(fields = {}, options = {}) {
  const app = await renderApp({ pack: { facilities: [createFacility(fields)] }, ...options });
  await app.openScreen('FacilityDetail', PARAMS);
  return app;
}

function getFavouriteSwitch() {
  return screen.getByRole('switch', { name: 'Save as favourite' });
}

async function toggleFavourite(app) {
  await app.user.press(getFavouriteSwitch());
  await advanceTime(100);
}

describe("the toolbar's copy of the name", () => {
  function scrollTo(offset) {
    const heading = screen.getByTestId('facility-heading');
    fireEvent(heading, 'layout', { nativeEvent: { layout: { width: 358, height: 100 } } });
    fireEvent.scroll(heading, { nativeEvent: { contentOffset: { y: offset } } });
  }
  const countNames = () => screen.getAllByText('東小学校', { includeHiddenElements: true }).length;

  it('is absent while the heading is in view', async () => {
    await renderDetail();
    const initialCount = countNames();
    scrollTo(150);
    expect(countNames()).toBe(initialCount);
  });

  it('appears once the heading has scrolled away', async () => {
    await renderDetail();
    const initialCount = countNames();
    scrollTo(600);
    expect(countNames()).toBe(initialCount + 1);
  });
});

describe('Facility Detail', () => {
  it.each([
    [{}, 'Higashi Shogakko'],
    [{}, '300 m north'],
    [{ type: 'shelter' }, 'A place to stay when you cannot return home.'],
    [{ type: 'emergency_shelter' }, 'A place to escape immediate danger, not for staying.'],
    [{ capacity: 1200 }, '1,200 people'],
    [{ capacity: null }, 'Not stated'],
    [{ type: 'aed', aedHours: '24時間' }, '24 hours'],
    [
      { type: 'aed', aedHours: '毎日 24時間（祝日を除く）' },
      'Daily, 24 hours (except public holidays)',
    ],
    [
      { type: 'aed', aedHours: '毎日 24時間（友引を除く）' },
      'Daily, 24 hours (with exceptions: see the Japanese text)',
    ],
    [{ type: 'aed', aedHours: '毎日 24時間（祝日を除く）' }, '毎日 24時間（祝日を除く）'],
    [{ type: 'aed', aedHours: '9時～日没' }, 'Access hours (in Japanese)'],
    [{ type: 'aed', aedHours: null }, 'Not stated'],
    [{}, 'Address (in Japanese)'],
    [{ notes: 'ペット同行可' }, 'Notes (in Japanese)'],
    [{ conditions: '津波：屋上' }, 'Condition of use (in Japanese):'],
    [{ type: 'aed', aedHours: '平日 9:00～17:00' }, 'Weekdays 9:00–17:00'],
    [{ notes: 'ペット同行可' }, 'ペット同行可'],
    [{ conditions: '洪水：2階以上\n津波：屋上' }, '津波：屋上'],
    [{ conditions: '洪水：2階以上' }, 'Flood: go to floor 2 (2F) or higher'],
    [{ isRestricted: true }, 'Restricted'],
    [{ isRestricted: true }, 'This facility accepts only certain people.'],
    [{ updatedAt: '2027-04-01T00:00:00Z' }, 'Updated 1 Apr 2027'],
  ])('with %j shows "%s"', async (fields, expectedText) => {
    await renderDetail(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks the published hours of an AED as Japanese for a screen reader', async () => {
    await renderDetail({ type: 'aed', aedHours: '24時間' });

    expect(screen.getByText('24時間')).toHaveProp('accessibilityLanguage', 'ja');
  });

  it('puts the hours and the notes of an AED before its address', async () => {
    await renderDetail({ type: 'aed', aedHours: '24時間', notes: '設置場所：1階ロビー' });

    const labels = screen.getAllByText(/^(Access hours|Notes|Address)/);

    expect(labels.map(({ props }) => props.children.split(' ')[0])).toEqual([
      'Access',
      'Notes',
      'Address',
    ]);
  });

  it('tells listed hazards from the others', async () => {
    await renderDetail({ hazards: ['flood'] });

    expect(screen.getByRole('listitem', { name: 'Flood: listed' })).toBeOnTheScreen();
    expect(screen.getByRole('listitem', { name: 'Fire: not listed' })).toBeOnTheScreen();
  });

  it('calls missing hazard information "Not stated", not unsuitable', async () => {
    await renderDetail({ hazards: [] });

    expect(screen.getByText('Not stated')).toBeOnTheScreen();
    expect(screen.queryByRole('listitem', { name: /not listed/ })).toBeNull();
  });

  it('shows the open status with its time', async () => {
    await renderDetail({}, { backend: { facilityStatuses: [createFacilityStatus()] } });

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(screen.getByText('as of 14:05')).toBeOnTheScreen();
  });

  it('warns of a full facility before its name', async () => {
    const facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];
    await renderDetail({}, { backend: { facilityStatuses } });

    const [firstText] = screen.getAllByText(/^Full \(|^東小学校$/);

    expect(firstText).toHaveTextContent(/^Full \(/);
  });

  it('states a full status only once', async () => {
    const facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];
    await renderDetail({}, { backend: { facilityStatuses } });

    expect(screen.getAllByText(/^Full/)).toHaveLength(1);
  });

  it('lists the reading of a long name among the facts', async () => {
    await renderDetail({ name: 'みなも市生涯学習・子育て支援複合センター多目的ホール' });

    expect(screen.getByText('Pronunciation')).toBeOnTheScreen();
    expect(screen.getByText('Higashi Shogakko')).toBeOnTheScreen();
  });

  it('says that the distance is from city hall when location is denied', async () => {
    await renderDetail({}, { device: { permissions: { location: 'denied' } } });

    expect(screen.getByText('1.1 km southwest of city hall')).toBeOnTheScreen();
  });

  it('says "No longer listed" for an id that the pack lacks', async () => {
    await renderDetail({ id: 'other' });

    expect(screen.getByRole('heading', { name: 'No longer listed' })).toBeOnTheScreen();
  });
});

describe('Facility Detail with large text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('puts the listed hazards first', async () => {
    await renderDetail({ hazards: ['fire'] });

    expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName('Fire: listed');
  });
});

describe('the actions of Facility Detail', () => {
  it.each([
    ['Route', 'Route'],
    ['Compass', 'Compass'],
    ['AR', 'Ar'],
  ])('open %s for the facility', async (name, expectedRouteName) => {
    const app = await renderDetail();

    await pressButton(app, name);

    expect(app.getCurrentRoute()).toMatchObject({ name: expectedRouteName, params: PARAMS });
  });

  it('preset the route from the hazard chip', async () => {
    const app = await renderApp();
    await app.user.press(screen.getByRole('checkbox', { name: 'Flood' }));
    await app.user.press(getFacilityRow('東小学校'));

    await pressButton(app, 'Route');

    expect(app.getCurrentRoute()?.params).toEqual({ ...PARAMS, avoidHazardType: 'flood' });
  });

  it('dial 119 for an AED', async () => {
    const app = await renderDetail({ type: 'aed' });

    await app.user.press(screen.getByRole('button', { name: 'Call 119' }));

    expect(app.fakes.links.openedUrls).toEqual(['tel:119']);
  });
});

describe('the favourite button', () => {
  it('saves a favourite that survives a restart', async () => {
    const app = await renderDetail();
    await toggleFavourite(app);

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.openScreen('FacilityDetail', PARAMS);

    expect(getFavouriteSwitch()).toBeChecked();
  });

  it('removes the favourite on a second press', async () => {
    const app = await renderDetail();
    await toggleFavourite(app);

    await toggleFavourite(app);

    expect(getFavouriteSwitch()).not.toBeChecked();
  });

  it('reports and undoes a save that cannot be written', async () => {
    const app = await renderDetail();
    app.fakes.storage.failWrites(/favourites/);

    await toggleFavourite(app);

    expect(getFavouriteSwitch()).not.toBeChecked();
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });
});
