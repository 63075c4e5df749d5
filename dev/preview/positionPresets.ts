import { computeDestination } from '@/domain/geo/geodesy';
import type { Coordinate } from '@/types/api';
import type { DataPack } from '@/types/dataPack';
import type { HazardZone } from '@/types/hazards';

const SEARCH_STEP_M = 150;
const SEARCH_RADIUS_M = 6_000;
const OUTSIDE_CITY_DISTANCE_M = 30_000;
const HONOLULU: Coordinate = { lat: 21.307, lon: -157.858 };

export type PositionPreset = 'cityHall' | 'floodZone' | 'sedimentZone' | 'outsideCity' | 'abroad';

/** Searches in widening rings around the city hall. */
async function findPointInZone(
  { manifest, hazardReader }: DataPack,
  isMatch: (zone: HazardZone) => boolean,
): Promise<Coordinate | null> {
  for (let radiusM = SEARCH_STEP_M; radiusM <= SEARCH_RADIUS_M; radiusM += SEARCH_STEP_M) {
    const stepDeg = (360 * SEARCH_STEP_M) / (2 * Math.PI * radiusM);
    for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += stepDeg) {
      const point = computeDestination(manifest.cityHall, bearingDeg, radiusM);
      const report = await hazardReader.queryPoint(point);
      if (report.some((result) => result.status === 'inZone' && isMatch(result))) return point;
    }
  }
  return null;
}

/** Presets come from the installed pack, so they suit any city. Null: the city has no such zone. */
export async function findPresetPosition(
  pack: DataPack,
  preset: PositionPreset,
): Promise<Coordinate | null> {
  switch (preset) {
    case 'cityHall':
      return pack.manifest.cityHall;
    case 'floodZone':
      return findPointInZone(pack, ({ layerId, level }) => layerId === 'inundation' && level > 0);
    case 'sedimentZone':
      return findPointInZone(pack, ({ layerId }) => layerId === 'sediment_warning');
    case 'outsideCity':
      return computeDestination(pack.manifest.cityHall, 0, OUTSIDE_CITY_DISTANCE_M);
    case 'abroad':
      return HONOLULU;
  }
}
