import type { VectorTileLayer } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { HAZARD_LAYER_IDS } from '@/constants/hazardLayers';
import type {
  Coordinate,
  DataPackManifest,
  Fault,
  HazardLayerId,
  ManifestLayer,
} from '@/types/api';
import type { HazardReader, HazardReport, HazardZone } from '@/types/hazards';

import { findFaultZone } from './faults';
import { computeTilePosition, decodeTileLayers, findZoneInTile } from './vectorTiles';

/** These layers have a value wherever they were assessed, so a gap in them is "no data". */
const PREDICTION_LAYER_IDS: HazardLayerId[] = ['seismic_intensity', 'liquefaction'];

type HazardManifest = Pick<DataPackManifest, 'boundary' | 'layers'>;

interface HazardSources {
  manifest: HazardManifest;
  faults: Fault[];
  /** Resolves to null when the pack has no such zoom 16 tile. */
  readTile: (x: number, y: number) => Promise<Uint8Array | null>;
}

export function listCoveringLayers(
  manifest: HazardManifest,
  { lat, lon }: Coordinate,
): ManifestLayer[] {
  const isInBoundary = booleanPointInPolygon([lon, lat], manifest.boundary);
  return manifest.layers.filter(({ coverage }) =>
    coverage === 'boundary' ? isInBoundary : booleanPointInPolygon([lon, lat], coverage),
  );
}

/** A query reads at most one vector tile and keeps nothing in memory. */
export function createHazardReader({ manifest, faults, readTile }: HazardSources): HazardReader {
  async function queryPoint(point: Coordinate): Promise<HazardReport> {
    const coveringLayers = listCoveringLayers(manifest, point);
    const position = computeTilePosition(point);
    const needsTile = coveringLayers.some(({ id }) => id !== 'active_fault');
    const tileBytes = needsTile ? await readTile(position.x, position.y) : null;
    const tileLayers = tileBytes && decodeTileLayers(tileBytes);

    function getTileLayer(layerId: HazardLayerId): VectorTileLayer {
      // The builder lists a layer in every tile of its coverage, even where it has no features.
      const tileLayer = tileLayers?.get(layerId);
      if (tileLayer) return tileLayer;
      throw new Error(`layer ${layerId} of vector tile ${position.x}/${position.y} is missing`);
    }

    function findZone(layer: ManifestLayer): HazardZone | null {
      return layer.id === 'active_fault'
        ? findFaultZone(faults, layer, point)
        : findZoneInTile(getTileLayer(layer.id), layer, position);
    }

    return HAZARD_LAYER_IDS.map((layerId) => {
      const layer = coveringLayers.find(({ id }) => id === layerId);
      if (!layer) return { layerId, status: 'noData' };
      const zone = findZone(layer);
      if (zone) return zone;
      return { layerId, status: PREDICTION_LAYER_IDS.includes(layerId) ? 'noData' : 'outsideZone' };
    });
  }

  return { queryPoint };
}
