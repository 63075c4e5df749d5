import type { Feature } from 'geojson';

import { formatElement, type MapLayer } from '../rendering/mapStyle.js';
import type { Elevation, RoadClass, ShapeSelector } from './classifyFeatures.js';
import { COLOURS } from './colours.js';

/** Line widths in points. A line is not drawn at a zoom level that has no width. */
type WidthByZoom = Partial<Record<number, number>>;

interface LineOptions {
  dashArray?: string;
  lineCap?: 'round' | 'butt';
}

/** In drawing order. */
const ROAD_WIDTHS: [RoadClass, WidthByZoom][] = [
  ['serviceRoad', { 15: 1, 16: 2 }],
  ['street', { 13: 0.6, 14: 1.2, 15: 2.2, 16: 3.8 }],
  ['tertiaryRoad', { 11: 0.6, 12: 1, 13: 1.6, 14: 2.6, 15: 4, 16: 6.5 }],
  ['secondaryRoad', { 10: 0.7, 11: 1.1, 12: 1.6, 13: 2.4, 14: 3.6, 15: 5.5, 16: 8.5 }],
  ['primaryRoad', { 10: 1, 11: 1.5, 12: 2.1, 13: 3, 14: 4.4, 15: 6.5, 16: 10 }],
  ['motorway', { 10: 1.2, 11: 1.6, 12: 2.1, 13: 2.6, 14: 3.4, 15: 4.6, 16: 7 }],
];
const CASING_WIDTH = 0.6;
const RAILWAY_WIDTHS = { 10: 0.6, 11: 0.8, 12: 1, 13: 1.1, 14: 1.2, 15: 1.2, 16: 1.3 };
const RIVER_WIDTHS = { 10: 0.6, 11: 0.8, 12: 1.2, 13: 1.6, 14: 2.4, 15: 3.5, 16: 5 };
const STREAM_WIDTHS = { 14: 0.7, 15: 1.1, 16: 1.8 };
const PIER_WIDTHS = { 13: 0.8, 14: 1.2, 15: 2, 16: 3.5 };
const RUNWAY_WIDTHS = { 11: 1, 12: 2, 13: 3, 14: 6, 15: 12, 16: 24 };

function createFillLayer(features: Feature[], colour: string, minZoom = 0): MapLayer {
  return {
    features,
    // A gamma below 1 closes the hairline between adjacent polygons.
    getSymbolizers: (zoom) =>
      zoom >= minZoom ? formatElement('PolygonSymbolizer', { fill: colour, gamma: 0.6 }) : '',
  };
}

function formatLine(colour: string, width: number, options: LineOptions): string {
  return formatElement('LineSymbolizer', {
    stroke: colour,
    'stroke-width': width,
    'stroke-linejoin': 'round',
    'stroke-linecap': options.lineCap ?? 'round',
    'stroke-dasharray': options.dashArray,
  });
}

function createLineLayer(
  features: Feature[],
  colour: string,
  widths: WidthByZoom,
  options: LineOptions = {},
): MapLayer {
  return {
    features,
    getSymbolizers: (zoom) => (widths[zoom] ? formatLine(colour, widths[zoom], options) : ''),
  };
}

function createRoadLayers(select: ShapeSelector, elevation: Elevation): MapLayer[] {
  // Butt caps keep a bridge's or tunnel's casing from closing off the road that continues it.
  const casingOptions: LineOptions = {
    lineCap: elevation === 'ground' ? 'round' : 'butt',
    dashArray: elevation === 'tunnel' ? '3,2' : undefined,
  };
  const casings = ROAD_WIDTHS.map(([roadClass, widths]): MapLayer => {
    const isMinor = roadClass === 'serviceRoad' || roadClass === 'street';
    const colour = isMinor && elevation === 'ground' ? COLOURS.streetCasing : COLOURS.roadCasing;
    const minCasedWidth = isMinor ? 2 : 1;
    return {
      features: select(roadClass, elevation),
      getSymbolizers: (zoom) => {
        const width = widths[zoom] ?? 0;
        if (width < minCasedWidth) return '';
        return formatLine(colour, width + 2 * CASING_WIDTH, casingOptions);
      },
    };
  });
  const surfaces = ROAD_WIDTHS.map(([roadClass, widths]) => {
    const surfaceColour = roadClass === 'motorway' ? COLOURS.motorway : COLOURS.road;
    const colour = elevation === 'tunnel' ? COLOURS.land : surfaceColour;
    return createLineLayer(select(roadClass, elevation), colour, widths);
  });
  return [...casings, ...surfaces];
}

/** Returns the areas and lines of the base map in drawing order. */
export function createShapeLayers(select: ShapeSelector, sea: Feature[]): MapLayer[] {
  return [
    createFillLayer(select('farmland'), COLOURS.farmland),
    createFillLayer(select('woodland'), COLOURS.woodland),
    createFillLayer(select('campus'), COLOURS.campus, 14),
    createFillLayer(select('park'), COLOURS.park, 12),
    createFillLayer(select('sand'), COLOURS.sand),
    createLineLayer(select('stream'), COLOURS.water, STREAM_WIDTHS),
    createLineLayer(select('river'), COLOURS.water, RIVER_WIDTHS),
    createFillLayer([...sea, ...select('water')], COLOURS.water),
    createFillLayer(select('pierArea'), COLOURS.land, 13),
    createLineLayer(select('pier'), COLOURS.land, PIER_WIDTHS),
    createLineLayer(select('runway'), COLOURS.building, RUNWAY_WIDTHS, { lineCap: 'butt' }),
    createFillLayer(select('building'), COLOURS.building, 15),
    ...createRoadLayers(select, 'tunnel'),
    createLineLayer(
      [...select('footpath'), ...select('footpath', 'bridge')],
      COLOURS.roadCasing,
      { 15: 0.8, 16: 1.1 },
      { dashArray: '2.5,2', lineCap: 'butt' },
    ),
    ...createRoadLayers(select, 'ground'),
    createLineLayer(select('railway', 'tunnel'), COLOURS.roadCasing, RAILWAY_WIDTHS, {
      dashArray: '4,3',
      lineCap: 'butt',
    }),
    createLineLayer(select('railway'), COLOURS.railway, RAILWAY_WIDTHS),
    ...createRoadLayers(select, 'bridge'),
    createLineLayer(select('railway', 'bridge'), COLOURS.railway, RAILWAY_WIDTHS),
  ];
}
