import type { Feature } from 'geojson';

import type { OsmFeature, OsmTags } from '../gis/readOsmFeatures.js';

/** Matches a feature that has one of the listed values for any of the keys. */
export type TagFilter = Record<string, string[]>;

const AREA_FILTERS = {
  water: {
    natural: ['water', 'bay'],
    waterway: ['riverbank', 'dock'],
    landuse: ['reservoir', 'basin'],
  },
  park: {
    leisure: ['park', 'garden', 'pitch', 'playground', 'golf_course', 'stadium'],
    landuse: ['grass', 'recreation_ground', 'village_green'],
  },
  woodland: { natural: ['wood', 'scrub', 'grassland'], landuse: ['forest', 'meadow', 'cemetery'] },
  farmland: { landuse: ['farmland', 'farm', 'orchard', 'vineyard', 'allotments'] },
  sand: { natural: ['beach', 'sand', 'shingle'] },
  campus: { amenity: ['school', 'college', 'university', 'hospital'] },
  pierArea: { man_made: ['pier', 'breakwater'] },
} satisfies Record<string, TagFilter>;

export const ROAD_FILTERS = {
  motorway: { highway: ['motorway'] },
  primaryRoad: { highway: ['trunk', 'primary'] },
  secondaryRoad: { highway: ['secondary'] },
  tertiaryRoad: {
    highway: ['tertiary', 'motorway_link', 'trunk_link', 'primary_link', 'secondary_link'],
  },
  street: {
    highway: [
      'tertiary_link',
      'unclassified',
      'residential',
      'living_street',
      'pedestrian',
      'road',
    ],
  },
  serviceRoad: { highway: ['service', 'track'] },
} satisfies Record<string, TagFilter>;

const LINE_FILTERS = {
  ...ROAD_FILTERS,
  footpath: { highway: ['footway', 'path', 'steps', 'cycleway'] },
  railway: { railway: ['rail', 'light_rail', 'monorail', 'narrow_gauge', 'subway', 'tram'] },
  river: { waterway: ['river', 'canal'] },
  stream: { waterway: ['stream', 'drain', 'ditch'] },
  pier: { man_made: ['pier', 'breakwater'] },
  runway: { aeroway: ['runway'] },
} satisfies Record<string, TagFilter>;

export type RoadClass = keyof typeof ROAD_FILTERS;
export type ShapeClass = keyof typeof AREA_FILTERS | keyof typeof LINE_FILTERS | 'building';
export type Elevation = 'tunnel' | 'ground' | 'bridge';
export type ShapeSelector = (shapeClass: ShapeClass, elevation?: Elevation) => Feature[];

/** Returns a function that names the first of `filters` that a feature's tags match. */
export function createTagClassifier<Name extends string>(
  filters: Record<Name, TagFilter>,
): (tags: OsmTags) => Name | undefined {
  const conditions = (Object.keys(filters) as Name[]).flatMap((name) =>
    Object.entries(filters[name]).map(([key, values]) => ({ name, key, values })),
  );
  return (tags) => conditions.find(({ key, values }) => values.includes(tags[key] ?? ''))?.name;
}

const classifyArea = createTagClassifier(AREA_FILTERS);
const classifyLine = createTagClassifier(LINE_FILTERS);

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function getElevation(tags: OsmTags): Elevation {
  if (isTagSet(tags.tunnel)) return 'tunnel';
  return isTagSet(tags.bridge) ? 'bridge' : 'ground';
}

function classifyShape({ geometry, properties: tags }: OsmFeature): ShapeClass | undefined {
  if (geometry.type === 'Polygon') return isTagSet(tags.building) ? 'building' : classifyArea(tags);
  // A sidewalk or crossing would only double the outline of its road.
  const isPartOfRoad = tags.footway === 'sidewalk' || tags.footway === 'crossing';
  return geometry.type === 'LineString' && !isPartOfRoad ? classifyLine(tags) : undefined;
}

/** Groups the areas and lines that the base map draws, and returns a lookup of the groups. */
export function groupShapes(features: OsmFeature[]): ShapeSelector {
  const groups: Partial<Record<`${ShapeClass}/${Elevation}`, Feature[]>> = {};
  for (const feature of features) {
    const shapeClass = classifyShape(feature);
    if (shapeClass === undefined) continue;
    const group = (groups[`${shapeClass}/${getElevation(feature.properties)}`] ??= []);
    group.push({ type: 'Feature', geometry: feature.geometry, properties: {} });
  }
  return (shapeClass, elevation = 'ground') => groups[`${shapeClass}/${elevation}`] ?? [];
}
