import { getHazardRasterTilePath, type PackEntry } from '../../datapack/packArchive.js';
import { listTilesInArea, TILE_ZOOMS } from '../../datapack/tileGrid.js';
import { HAZARD_CLASSES } from '../../hazards/hazardClasses.js';
import type { HazardLayer } from '../../hazards/hazardLayer.js';
import { formatElement, type MapLayer, type MapStyle } from '../rendering/mapStyle.js';
import { renderTiles } from '../rendering/renderTiles.js';

const TRANSPARENT = '#00000000';

/**
 * Gamma 0 turns antialiasing off: a pixel takes the colour of the highest class that touches it,
 * so no blend reads as another class and no seam opens between adjacent zones.
 */
function formatZoneSymbolizer(colour: string): string {
  return formatElement('PolygonSymbolizer', { fill: colour, gamma: 0 });
}

function formatFaultSymbolizer(colour: string, zoom: number): string {
  return formatElement('LineSymbolizer', {
    stroke: colour,
    'stroke-width': zoom >= 14 ? 4 : 2.5,
    'stroke-linejoin': 'round',
    'stroke-linecap': 'round',
    'stroke-gamma': 0,
  });
}

function createHazardStyle({ id, features, coverage }: HazardLayer): MapStyle {
  const classes = HAZARD_CLASSES[id];
  const classLayers = classes.map(({ value, colour }): MapLayer => ({
    features: features.filter(({ properties }) => properties.value === value),
    getSymbolizers: (zoom) =>
      id === 'active_fault' ? formatFaultSymbolizer(colour, zoom) : formatZoneSymbolizer(colour),
  }));
  const coverageMask: MapLayer = {
    // One feature per polygon, because overlapping parts of one geometry would cancel out.
    features: coverage.coordinates.map((coordinates) => ({
      type: 'Feature',
      geometry: { type: 'Polygon', coordinates },
      properties: {},
    })),
    getSymbolizers: () => formatZoneSymbolizer('#000000'),
    isMask: true,
  };
  return {
    layers: [...classLayers, coverageMask],
    palette: [TRANSPARENT, ...new Set(classes.map(({ colour }) => colour))],
  };
}

/** Renders a layer in its opaque legend colours, clipped to its coverage. */
export async function renderHazardTiles(layer: HazardLayer): Promise<PackEntry[]> {
  const tiles = TILE_ZOOMS.flatMap((zoom) => listTilesInArea(layer.coverage, zoom));
  const entries: PackEntry[] = [];
  for await (const { tile, png } of renderTiles(createHazardStyle(layer), tiles)) {
    entries.push({ path: getHazardRasterTilePath(layer.id, tile), bytes: png });
  }
  return entries;
}
