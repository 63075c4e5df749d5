import { computeDistanceM } from '@/domain/geo/geodesy';

import { createPoint, TEST_POSITION } from '../../../test/factories';
import { traceStraightLine } from './straightLine';

/** `getStatus` receives the distance from the start of the line. */
function traceLine(lengthM, getStatus, { layerId = 'inundation', signal } = {}) {
  const reader = {
    queryPoint: async (point) => [
      { layerId, status: getStatus(computeDistanceM(TEST_POSITION, point)) },
    ],
  };
  return traceStraightLine(TEST_POSITION, createPoint(lengthM), reader, signal);
}

describe('traceStraightLine', () => {
  it('reports each stretch inside a zone', async () => {
    const line = await traceLine(299.9, (distanceM) =>
      distanceM < 50 || distanceM > 200 ? 'inZone' : 'outsideZone',
    );
    expect(line.hazardSegments).toEqual([
      { layerId: 'inundation', startIndex: 0, endIndex: 5, distanceM: expect.closeTo(50, 0) },
      { layerId: 'inundation', startIndex: 20, endIndex: 30, distanceM: expect.closeTo(100, 0) },
    ]);
  });

  it('ignores a layer that the router does not report', async () => {
    const line = await traceLine(100, () => 'inZone', { layerId: 'seismic_intensity' });
    expect(line.hazardSegments).toEqual([]);
  });

  it.each([
    [300, 'outsideZone', false],
    [300, 'noData', true],
    [3_100, 'outsideZone', true],
  ])('for %d m of %s, hasUncheckedPart is %s', async (lengthM, status, expected) => {
    expect((await traceLine(lengthM, () => status)).hasUncheckedPart).toBe(expected);
  });

  it('counts an unreadable tile as unchecked', async () => {
    const line = await traceLine(100, () => {
      throw new Error('tile is truncated');
    });
    expect(line.hasUncheckedPart).toBe(true);
  });

  it('stops querying once aborted', async () => {
    const controller = new AbortController();
    const getStatus = jest.fn(() => controller.abort());
    await traceLine(300, getStatus, { signal: controller.signal });
    expect(getStatus).toHaveBeenCalledTimes(1);
  });
});
