import * as fc from 'fast-check';

import { createFacility } from '../../../test/factories/facility';
import { createPoint } from '../../../test/factories/geo';
import { clusterFacilities } from './clustering';

const SPREAD_FACILITIES = [
  createFacility({ id: 'a', ...createPoint(0) }),
  createFacility({ id: 'b', ...createPoint(300) }),
];

describe('clusterFacilities', () => {
  it('keeps facilities 300 m apart separate at street zoom', () => {
    expect(clusterFacilities(SPREAD_FACILITIES, 16).map(({ kind }) => kind)).toEqual([
      'site',
      'site',
    ]);
  });

  it('joins facilities 300 m apart at city zoom', () => {
    expect(clusterFacilities(SPREAD_FACILITIES, 12)).toMatchObject([
      { kind: 'cluster', facilities: [{ id: 'a' }, { id: 'b' }] },
    ]);
  });

  it.each([
    [15, 200, 2],
    [14, 400, 1],
  ])(
    'at zoom %d, puts pins 50 points (%d m) apart in %d group(s)',
    (zoom, distanceM, groupCount) => {
      const facilities = [
        SPREAD_FACILITIES[0],
        createFacility({ id: 'b', ...createPoint(distanceM) }),
      ];

      expect(clusterFacilities(facilities, zoom)).toHaveLength(groupCount);
    },
  );

  it.each([10, 18])(
    'makes one site, shelter first, of facilities at one spot at zoom %d',
    (zoom) => {
      const facilities = ['aed', 'shelter', 'emergency_shelter'].map((type) =>
        createFacility({ id: type, type }),
      );

      expect(clusterFacilities(facilities, zoom)).toMatchObject([
        {
          kind: 'site',
          facilities: [{ id: 'shelter' }, { id: 'emergency_shelter' }, { id: 'aed' }],
        },
      ]);
    },
  );

  it('puts every facility in exactly one group', () => {
    const offsetsArbitrary = fc.array(fc.tuple(fc.nat(3000), fc.nat(359)), {
      maxLength: 80,
      size: 'max',
    });

    fc.assert(
      fc.property(offsetsArbitrary, fc.integer({ min: 10, max: 18 }), (offsets, zoom) => {
        const facilities = offsets.map((offset, index) =>
          createFacility({ id: `${index}`, ...createPoint(...offset) }),
        );
        const groupedIds = clusterFacilities(facilities, zoom).flatMap((group) =>
          group.facilities.map(({ id }) => id),
        );

        expect(groupedIds.sort()).toEqual(facilities.map(({ id }) => id).sort());
      }),
      { seed: 1 },
    );
  });
});
