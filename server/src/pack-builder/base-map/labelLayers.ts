import { centroid } from '@turf/centroid';
import type { Feature } from 'geojson';

import type { OsmFeature, OsmTags } from '../gis/readOsmFeatures.js';
import { BOLD_FONT, formatElement, REGULAR_FONT, type MapLayer } from '../rendering/mapStyle.js';
import { createTagClassifier, getElevation } from './classifyFeatures.js';
import { COLOURS } from './colours.js';

interface LabelStyle {
  minZoom: number;
  maxZoom?: number;
  /** In points. */
  size: number;
  colour?: string;
  isBold?: boolean;
}

const POINT_FILTERS = {
  city: { place: ['city', 'town'] },
  station: { railway: ['station', 'halt'] },
  district: { place: ['suburb', 'village', 'quarter'] },
  neighbourhood: { place: ['neighbourhood', 'hamlet'] },
  majorLandmark: { amenity: ['townhall', 'hospital', 'university'] },
  landmark: {
    amenity: [
      'school',
      'college',
      'police',
      'fire_station',
      'community_centre',
      'library',
      'post_office',
    ],
  },
  peak: { natural: ['peak'] },
  park: { leisure: ['park'] },
};

const LINE_FILTERS = {
  river: { waterway: ['river', 'canal'] },
  majorRoad: { highway: ['motorway', 'trunk', 'primary', 'secondary'] },
  road: { highway: ['tertiary'] },
  street: { highway: ['unclassified', 'residential', 'pedestrian'] },
};

type LabelClass = keyof typeof POINT_FILTERS | keyof typeof LINE_FILTERS;

/** In priority order: where two labels collide, the earlier one is drawn. */
const LABEL_STYLES: [LabelClass, LabelStyle][] = [
  ['city', { minZoom: 10, maxZoom: 13, size: 15, colour: COLOURS.prominentLabel, isBold: true }],
  ['station', { minZoom: 12, size: 12, colour: COLOURS.prominentLabel, isBold: true }],
  ['majorLandmark', { minZoom: 15, size: 11 }],
  ['river', { minZoom: 13, size: 11, colour: COLOURS.waterLabel }],
  ['peak', { minZoom: 13, size: 11, colour: COLOURS.parkLabel }],
  ['district', { minZoom: 13, size: 11.5 }],
  ['majorRoad', { minZoom: 14, size: 10.5 }],
  ['neighbourhood', { minZoom: 15, size: 11 }],
  ['road', { minZoom: 15, size: 10.5 }],
  ['landmark', { minZoom: 16, size: 10.5 }],
  ['park', { minZoom: 16, size: 10.5, colour: COLOURS.parkLabel }],
  ['street', { minZoom: 16, size: 10 }],
];

const STATION_MARKER =
  formatElement('DotSymbolizer', { width: 9, height: 9, fill: COLOURS.label }) +
  formatElement('DotSymbolizer', { width: 5, height: 5, fill: COLOURS.road });

const LINE_PLACEMENT = {
  placement: 'line',
  spacing: 260,
  'repeat-distance': 180,
  'max-char-angle-delta': 25,
  margin: 3,
};

// Japanese has no spaces: Mapnik wraps between characters, at this width in points.
const POINT_PLACEMENT = {
  'wrap-width': 135,
  'wrap-before': true,
  'repeat-distance': 100,
  margin: 14,
};

const classifyPoint = createTagClassifier(POINT_FILTERS);
const classifyLine = createTagClassifier(LINE_FILTERS);

function getLabelText(labelClass: LabelClass, tags: OsmTags): string | undefined {
  // Imported Japanese names often end in a romanisation: "焼津 (Yaizu)".
  const name = (tags['name:ja'] ?? tags.name)?.replace(/\s*\([\p{Script=Latin}\d\s.,'-]+\)$/u, '');
  return name && labelClass === 'station' && !name.endsWith('駅') ? `${name}駅` : name;
}

/** Groups the named features that get a label. An area is labelled at its centroid. */
export function groupLabels(features: OsmFeature[]): Partial<Record<LabelClass, Feature[]>> {
  const groups: Partial<Record<LabelClass, Feature[]>> = {};
  for (const { geometry, properties: tags } of features) {
    const isLine = geometry.type === 'LineString';
    if (isLine && getElevation(tags) === 'tunnel') continue;
    const labelClass = isLine ? classifyLine(tags) : classifyPoint(tags);
    const name = labelClass && getLabelText(labelClass, tags);
    if (!name) continue;
    (groups[labelClass] ??= []).push({
      type: 'Feature',
      geometry: isLine ? geometry : centroid(geometry).geometry,
      properties: { name },
    });
  }
  return groups;
}

function formatLabelSymbolizers(labelClass: LabelClass, style: LabelStyle): string {
  const isStation = labelClass === 'station';
  const text = formatElement(
    'TextSymbolizer',
    {
      'face-name': style.isBold ? BOLD_FONT : REGULAR_FONT,
      size: style.size,
      fill: style.colour ?? COLOURS.label,
      'halo-fill': COLOURS.road,
      'halo-radius': 1.4,
      // A label across a metatile's edge could be drawn on one side only.
      'avoid-edges': true,
      dy: isStation ? -8 : undefined,
      ...(labelClass in LINE_FILTERS ? LINE_PLACEMENT : POINT_PLACEMENT),
    },
    '[name]',
  );
  return isStation ? STATION_MARKER + text : text;
}

export function createLabelLayers(features: OsmFeature[]): MapLayer[] {
  const groups = groupLabels(features);
  return LABEL_STYLES.map(([labelClass, style]) => ({
    features: groups[labelClass] ?? [],
    getSymbolizers: (zoom) =>
      zoom >= style.minZoom && zoom <= (style.maxZoom ?? Infinity)
        ? formatLabelSymbolizers(labelClass, style)
        : '',
  }));
}
