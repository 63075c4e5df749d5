import { createPoint, TEST_POSITION } from '../../../test/factories';
import { computeCurrentArea } from './currentArea';

describe('computeCurrentArea', () => {
  const previousArea = computeCurrentArea(null, TEST_POSITION, true);

  it.each([
    [600, 'foreground', '51385012'],
    [600, 'background', '51385002'],
    [999, 'background', '51385002'],
    [1001, 'background', '51385012'],
  ])('after a move of %i m in the %s, watches mesh %s', (distanceM, appState, expectedMeshCode) => {
    const area = computeCurrentArea(
      previousArea,
      createPoint(distanceM),
      appState === 'foreground',
    );

    expect(area?.meshCode).toBe(expectedMeshCode);
  });

  it('returns the previous area itself after a move within its mesh', () => {
    expect(computeCurrentArea(previousArea, createPoint(100), true)).toBe(previousArea);
  });

  it('takes the first background fix without a minimum move', () => {
    expect(computeCurrentArea(null, TEST_POSITION, false)?.meshCode).toBe('51385002');
  });

  it('returns null outside Japan', () => {
    expect(computeCurrentArea(previousArea, { lat: 51.5, lon: -0.12 }, true)).toBeNull();
  });
});
