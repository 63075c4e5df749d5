import type { Position } from 'geojson';

// In square degrees, where 1e-10 is about 1 m².
const MAX_NET_AREA = 1e-11;
const MIN_GROSS_AREA = 1e-8;

/**
 * Whether a ring crosses itself so that its lobes cancel, as a mesh cell with two corners swapped
 * does. The map would draw it, but vector tiles drop a ring of zero area.
 */
export function isTwistedRing(ring: Position[]): boolean {
  const [originX = 0, originY = 0] = ring[0] ?? [];
  let [previousX, previousY] = [0, 0];
  let netArea = 0;
  let grossArea = 0;
  for (const [lon = 0, lat = 0] of ring) {
    const x = lon - originX;
    const y = lat - originY;
    const triangleArea = (previousX * y - x * previousY) / 2;
    netArea += triangleArea;
    grossArea += Math.abs(triangleArea);
    previousX = x;
    previousY = y;
  }
  return Math.abs(netArea) < MAX_NET_AREA && grossArea > MIN_GROSS_AREA;
}
