import { createSquare, TEST_POSITION } from '../../../test/factories/geo';
import { createEvacuationOrder, createNotice } from '../../../test/factories/notice';
import { createSedimentAlert } from '../../../test/factories/noticeChain';
import { CURRENT_PLACE } from '../../../test/factories/userPlace';
import { createWatchPlace, NORTH_POSITION } from '../../../test/factories/watchArea';
import { findLocalAlerts, findPinnedPlace, isEvacuationAlert } from './localAlerts';

const BOUNDARY = createSquare(TEST_POSITION, 3000);
const SAVED_PLACE = createWatchPlace();
const NORTH_ORDER = createEvacuationOrder({ areaGeo: createSquare(NORTH_POSITION) });

function findAlerts(notices, places, cityBoundary = BOUNDARY) {
  const isPositionKnown = places.includes(CURRENT_PLACE);
  return findLocalAlerts(notices, { places, cityBoundary, isPositionKnown });
}

describe('isEvacuationAlert', () => {
  it.each([
    ['an order', true, createEvacuationOrder()],
    ['a sediment alert', true, createSedimentAlert()],
    [
      'a tsunami advisory',
      true,
      createNotice({ category: 'weather', level: 'advisory', hazardTypes: ['tsunami'] }),
    ],
    [
      'a rain warning',
      false,
      createNotice({ category: 'weather', level: 'warning', alertLevel: 3 }),
    ],
    ['evacuation information without a level', false, createNotice({ category: 'evacuation' })],
    ['city news about tsunami', false, createNotice({ hazardTypes: ['tsunami'] })],
  ])('for %s is %s', (_name, expected, notice) => {
    expect(isEvacuationAlert(notice)).toBe(expected);
  });
});

describe('findLocalAlerts', () => {
  it('names the places that an alert covers', () => {
    expect(findAlerts([NORTH_ORDER], [CURRENT_PLACE, SAVED_PLACE])).toEqual([
      { notice: NORTH_ORDER, coveredPlaces: [SAVED_PLACE] },
    ]);
  });

  it('leaves out an order for somewhere else', () => {
    expect(findAlerts([NORTH_ORDER], [CURRENT_PLACE])).toEqual([]);
  });

  it('keeps every order without a position', () => {
    expect(findAlerts([NORTH_ORDER], [])).toEqual([{ notice: NORTH_ORDER, coveredPlaces: [] }]);
  });

  it('leaves out a sediment alert that covers no place', () => {
    expect(findAlerts([createSedimentAlert()], [])).toEqual([]);
  });

  it('keeps a city-wide order when the boundary is not known', () => {
    expect(findAlerts([createEvacuationOrder()], [CURRENT_PLACE], null)).toHaveLength(1);
  });
});

describe('findPinnedPlace', () => {
  function getPinnedPlace(notices, places = [CURRENT_PLACE, SAVED_PLACE]) {
    return findPinnedPlace(findAlerts(notices, places));
  }

  it('prefers the position to a saved place under a higher level', () => {
    expect(getPinnedPlace([NORTH_ORDER, createSedimentAlert()])).toBe(CURRENT_PLACE);
  });

  it('prefers a saved place under a real order to the position under a drill', () => {
    expect(getPinnedPlace([NORTH_ORDER, createSedimentAlert({ isDrill: true })])).toBe(SAVED_PLACE);
  });

  it('is null when no place is known to be covered', () => {
    expect(getPinnedPlace([NORTH_ORDER], [])).toBeNull();
  });
});
