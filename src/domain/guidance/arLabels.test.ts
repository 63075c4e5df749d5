import * as fc from 'fast-check';

import { createFacility } from '../../../test/factories';
import { assignLabelRows, computeViewOffset, getViewSide } from './arLabels';

function createSitesAt(distancesM) {
  return distancesM.map((distanceM) => ({
    facility: createFacility({ id: `${distanceM} m` }),
    distanceM,
    bearingDeg: 0,
    otherTypes: [],
  }));
}

const listDistances = (labels) => labels.map(({ distanceM }) => distanceM);
const listRowIndexes = (labels) => labels.map(({ rowIndex }) => rowIndex);

describe('getViewSide', () => {
  it.each([
    [0, 30, 'inView'],
    [0, 330, 'inView'],
    [350, 15, 'inView'],
    [0, 31, 'right'],
    [0, 329, 'left'],
    [350, 160, 'right'],
  ])('facing %d°, a bearing of %d° is %s', (headingDeg, bearingDeg, expected) => {
    expect(getViewSide(headingDeg, bearingDeg)).toBe(expected);
  });
});

describe('computeViewOffset', () => {
  it('accepts an unwrapped heading', () => {
    expect(computeViewOffset(715, 10)).toBe(0.5);
  });
});

describe('assignLabelRows', () => {
  it('labels only the 15 nearest', () => {
    const sites = createSitesAt(Array.from({ length: 20 }, (_, index) => index + 1));
    expect(listDistances(assignLabelRows(sites, 30))).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  it('leaves out the furthest when the rows run out', () => {
    expect(listDistances(assignLabelRows(createSitesAt([100, 200, 300]), 2))).toEqual([100, 200]);
  });

  it('keeps the target when the rows run out', () => {
    expect(listDistances(assignLabelRows(createSitesAt([100, 200, 300]), 2, '300 m'))).toEqual([
      100, 300,
    ]);
  });

  it('puts further sites in higher rows', () => {
    expect(listRowIndexes(assignLabelRows(createSitesAt([210, 420, 1000]), 10))).toEqual([2, 4, 9]);
  });

  it('gives every label a row of its own inside the field', () => {
    const distances = fc.array(fc.integer({ min: 0, max: 1000 }), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(distances, fc.integer({ min: 1, max: 20 }), (distancesM, rowCount) => {
        const sites = createSitesAt(distancesM.sort((a, b) => a - b));
        const rowIndexes = listRowIndexes(assignLabelRows(sites, rowCount));
        const validRowIndexes = new Set(
          rowIndexes.filter((index) => index >= 0 && index < rowCount),
        );
        expect(validRowIndexes.size).toBe(Math.min(distancesM.length, rowCount, 15));
      }),
      { seed: 4 },
    );
  });
});
