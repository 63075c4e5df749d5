import { createDefaultFacilities } from '../../../test/factories/facility';
import { createBounds, TEST_POSITION } from '../../../test/factories/geo';
import {
  createFacilityIndex,
  findFacilitiesInBounds,
  findNearestFacilities,
} from './facilityIndex';

const index = createFacilityIndex(createDefaultFacilities());

describe('findNearestFacilities', () => {
  it.each([
    ['limit', { limit: 1 }, ['shelter-1']],
    ['maxDistanceM', { maxDistanceM: 501 }, ['shelter-1', 'site-1']],
    ['predicate', { predicate: ({ type }) => type !== 'shelter' }, ['site-1', 'aed-1']],
  ])('applies %s', (_name, query, expectedIds) => {
    expect(
      findNearestFacilities(index, TEST_POSITION, query).map(({ facility }) => facility.id),
    ).toEqual(expectedIds);
  });
});

describe('findFacilitiesInBounds', () => {
  it('leaves out a facility outside the bounds', () => {
    expect(
      findFacilitiesInBounds(index, createBounds(TEST_POSITION, 600)).map(({ id }) => id),
    ).toEqual(['shelter-1', 'site-1']);
  });
});
