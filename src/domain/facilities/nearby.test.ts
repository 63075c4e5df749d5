import * as fc from 'fast-check';

import { computeDistanceM } from '@/domain/geo/geodesy';

import { createFacility } from '../../../test/factories/facility';
import { createPoint, TEST_POSITION } from '../../../test/factories/geo';
import { DEFAULT_FACILITY_FILTER, FACILITY_TYPES, HAZARD_TYPES } from './facilityFilter';
import { createFacilityIndex } from './facilityIndex';
import { findNearbyFacilities } from './nearby';

function findNearby(facilities, filter = {}) {
  return findNearbyFacilities(createFacilityIndex(facilities), TEST_POSITION, {
    ...DEFAULT_FACILITY_FILTER,
    ...filter,
  });
}

function listIds({ withinRadius }) {
  return withinRadius.map(({ facility }) => facility.id);
}

function createFacilitiesAt(distancesM) {
  return distancesM.map((distanceM) =>
    createFacility({ id: `${distanceM}`, ...createPoint(distanceM) }),
  );
}

describe('findNearbyFacilities', () => {
  it('lists the nearest facility first', () => {
    expect(listIds(findNearby(createFacilitiesAt([900, 100, 500])))).toEqual(['100', '500', '900']);
  });

  it('gives the distance and the bearing', () => {
    const { withinRadius } = findNearby([createFacility(createPoint(420, 135))]);

    expect(withinRadius).toMatchObject([
      { distanceM: expect.closeTo(420), bearingDeg: expect.closeTo(135) },
    ]);
  });

  it('lists at most 10 facilities', () => {
    expect(
      findNearby(createFacilitiesAt([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])).withinRadius,
    ).toHaveLength(10);
  });

  it('leaves out a facility beyond 5 km', () => {
    expect(findNearby(createFacilitiesAt([4999, 5001]))).toMatchObject({
      withinRadius: [{ facility: { id: '4999' } }],
      nearestBeyondRadius: null,
    });
  });

  it('gives the nearest at any distance when none is within 5 km', () => {
    expect(findNearby(createFacilitiesAt([900_000, 300_000]))).toMatchObject({
      withinRadius: [],
      nearestBeyondRadius: { facility: { id: '300000' } },
    });
  });

  it('is empty for a pack with no facilities', () => {
    expect(findNearby([])).toEqual({ withinRadius: [], nearestBeyondRadius: null });
  });

  it('lists only the chosen types', () => {
    const facilities = FACILITY_TYPES.map((type) => createFacility({ id: type, type }));

    expect(listIds(findNearby(facilities, { types: ['aed'] }))).toEqual(['aed']);
  });

  it('lists only facilities that are listed for the chosen hazard', () => {
    const facilities = [
      createFacility({ id: 'listed', hazards: ['flood'] }),
      createFacility({ id: 'unlisted', hazards: ['fire'] }),
      createFacility({ id: 'notStated', hazards: [] }),
    ];

    expect(listIds(findNearby(facilities, { hazardType: 'flood' }))).toEqual(['listed']);
  });

  it('puts the shelter first among facilities at one spot', () => {
    const facilities = ['aed', 'emergency_shelter', 'shelter'].map((type) =>
      createFacility({ id: type, type }),
    );

    expect(listIds(findNearby(facilities))).toEqual(['shelter', 'emergency_shelter', 'aed']);
  });
});

describe.each([30, 4_000])('findNearbyFacilities among %d facilities', (facilityCount) => {
  function createPointArbitrary(maxDistanceM) {
    return fc
      .noBias(fc.tuple(fc.nat(maxDistanceM * 100), fc.nat(35_999)))
      .map(([distanceCm, bearingCentidegrees]) =>
        createPoint(distanceCm / 100, bearingCentidegrees / 100),
      );
  }

  const facilityArbitrary = fc.record({
    point: createPointArbitrary(15_000),
    type: fc.constantFrom(...FACILITY_TYPES),
    hazards: fc.subarray(HAZARD_TYPES),
  });
  const filterArbitrary = fc.record({
    types: fc.subarray(FACILITY_TYPES),
    hazardType: fc.constantFrom(null, ...HAZARD_TYPES),
  });

  it('equals a brute-force haversine sort', () => {
    const facilities = fc
      .sample(facilityArbitrary, { seed: 1, numRuns: facilityCount })
      .map(({ point, ...fields }, facilityIndex) =>
        createFacility({ id: `${facilityIndex}`, ...point, ...fields }),
      );
    const index = createFacilityIndex(facilities);

    fc.assert(
      fc.property(createPointArbitrary(30_000), filterArbitrary, (origin, filter) => {
        const sortedMatches = facilities
          .filter(({ type }) => filter.types.includes(type))
          .filter(
            ({ hazards }) => filter.hazardType === null || hazards.includes(filter.hazardType),
          )
          .map((facility) => ({ facility, distanceM: computeDistanceM(origin, facility) }))
          .sort((a, b) => a.distanceM - b.distanceM);
        const withinRadius = sortedMatches
          .filter(({ distanceM }) => distanceM <= 5000)
          .slice(0, 10);
        const nearestBeyondRadius = withinRadius.length === 0 ? (sortedMatches[0] ?? null) : null;

        expect(findNearbyFacilities(index, origin, filter)).toMatchObject({
          withinRadius,
          nearestBeyondRadius,
        });
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});
