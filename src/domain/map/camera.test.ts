import { createBounds, createPoint, TEST_POSITION } from '../../../test/factories/geo';
import { computeBounds, computeRegion, computeUncoveredCenter, isSameRegion } from './camera';
import { projectCoordinate } from './projection';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, bottom: 400 };

function projectToScreen(point, { center, zoom }) {
  const worldPoint = projectCoordinate(point, zoom);
  const worldCenter = projectCoordinate(center, zoom);
  return {
    x: Math.round(worldPoint.x - worldCenter.x + SIZE.width / 2),
    y: Math.round(worldPoint.y - worldCenter.y + SIZE.height / 2),
  };
}

describe('computeRegion', () => {
  it('centres a point in the part of the view that the insets leave visible', () => {
    const region = computeRegion({ center: TEST_POSITION, zoom: 16 }, SIZE, INSETS);

    expect(projectToScreen(TEST_POSITION, region)).toEqual({ x: 200, y: 250 });
  });

  it('fits tall bounds between the insets, with padding', () => {
    const ends = [createPoint(1000, 0), createPoint(1000, 180)];
    const region = computeRegion({ bounds: computeBounds(ends) }, SIZE, INSETS);

    expect(ends.map((point) => projectToScreen(point, region).y)).toEqual([140, 360]);
  });

  it('fits wide bounds to the width, with padding', () => {
    const ends = [createPoint(1500, 270), createPoint(1500, 90)];
    const region = computeRegion({ bounds: computeBounds(ends) }, SIZE, INSETS);

    expect(ends.map((point) => projectToScreen(point, region).x)).toEqual([40, 360]);
  });

  it('rounds the zoom down where the tiles would be enlarged', () => {
    const ends = [createPoint(2000, 270), createPoint(2000, 90)];

    expect(computeRegion({ bounds: computeBounds(ends) }, SIZE, INSETS).zoom).toBe(13);
  });

  it.each([
    ['a single point', computeBounds([TEST_POSITION]), 16],
    ['bounds that fit just beyond the most detailed tiles', createBounds(TEST_POSITION, 130), 16],
    ['a whole prefecture', createBounds(TEST_POSITION, 100_000), 10],
  ])('limits the zoom for %s', (_name, bounds, expectedZoom) => {
    expect(computeRegion({ bounds }, SIZE, INSETS).zoom).toBe(expectedZoom);
  });

  it('gives a valid zoom when the insets cover the whole view', () => {
    const region = computeRegion({ bounds: createBounds(TEST_POSITION, 100) }, SIZE, {
      top: 500,
      bottom: 500,
    });

    expect(region.zoom).toBeCloseTo(14.7, 1);
  });
});

describe('computeUncoveredCenter', () => {
  it('returns the point midway between the insets', () => {
    const region = { center: TEST_POSITION, zoom: 11 };

    const center = computeUncoveredCenter(region, INSETS);

    expect(projectToScreen(center, region)).toEqual({ x: 200, y: 250 });
  });
});

describe('isSameRegion', () => {
  it.each([
    ['rounding', { center: createPoint(1), zoom: 16.01 }, true],
    ['a pan', { center: createPoint(100), zoom: 16 }, false],
    ['a zoom', { center: TEST_POSITION, zoom: 15.5 }, false],
  ])('classifies %s', (_name, region, isExpectedSame) => {
    expect(isSameRegion(region, { center: TEST_POSITION, zoom: 16 })).toBe(isExpectedSame);
  });
});
