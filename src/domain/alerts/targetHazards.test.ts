import { createFacility } from '../../../test/factories/facility';
import { createPoint, createSquare, TEST_POSITION } from '../../../test/factories/geo';
import { createEvacuationOrder } from '../../../test/factories/notice';
import { createSedimentAlert } from '../../../test/factories/noticeChain';
import { CURRENT_PLACE } from '../../../test/factories/userPlace';
import { createWatchPlace } from '../../../test/factories/watchArea';
import { findUnlistedHazards } from './targetHazards';

const PLACES = [
  CURRENT_PLACE,
  createWatchPlace(createPoint(2000)),
  createWatchPlace(createPoint(9000)),
];

function getUnlistedHazards(notice, facility = createFacility()) {
  return findUnlistedHazards(facility, [notice], PLACES, createSquare(TEST_POSITION, 3000));
}

describe('findUnlistedHazards', () => {
  it('names only the hazards that the facility lacks', () => {
    const order = createEvacuationOrder({ hazardTypes: ['flood', 'sediment'] });

    expect(getUnlistedHazards(order)).toEqual({ hazardTypes: ['sediment'], isDrill: false });
  });

  it('is null for a facility that suits the active hazard', () => {
    expect(getUnlistedHazards(createEvacuationOrder())).toBeNull();
  });

  it('is null for an AED', () => {
    expect(getUnlistedHazards(createSedimentAlert(), createFacility({ type: 'aed' }))).toBeNull();
  });

  it.each([
    ['the position', 0],
    ['the facility', 300],
    ['a saved place near the facility', 2000],
  ])('counts an alert that covers only %s', (_name, distanceM) => {
    const alert = createSedimentAlert({ areaGeo: createSquare(createPoint(distanceM)) });

    expect(getUnlistedHazards(alert).hazardTypes).toEqual(['sediment']);
  });

  it('ignores an alert for a saved place far from the facility', () => {
    expect(
      getUnlistedHazards(createSedimentAlert({ areaGeo: createSquare(createPoint(9000)) })),
    ).toBeNull();
  });

  it('marks the hazard of a drill', () => {
    expect(getUnlistedHazards(createSedimentAlert({ isDrill: true })).isDrill).toBe(true);
  });
});
