import type { OsmTags } from '../pack-builder/gis/readOsmFeatures.js';

const ROAD_CLASSES = ['trunk', 'primary', 'secondary', 'tertiary'];
const WALKABLE_HIGHWAYS = new Set([
  ...ROAD_CLASSES,
  ...ROAD_CLASSES.map((roadClass) => `${roadClass}_link`),
  'unclassified',
  'residential',
  'living_street',
  'service',
  'road',
  'track',
  'pedestrian',
  'footway',
  'path',
  'steps',
  'bridleway',
  // Japanese cycleways are shared with pedestrians unless tagged otherwise.
  'cycleway',
]);

/** No `foot` tag opens these. */
const EXCLUDED_HIGHWAYS = new Set([
  '',
  'motorway',
  'motorway_link',
  'construction',
  'proposed',
  'abandoned',
]);
const ALLOWING_VALUES = new Set(['yes', 'designated', 'permissive', 'official', 'destination']);
const DENYING_VALUES = new Set(['no', 'private', 'military', 'permit', 'use_sidepath']);

/** `foot` overrides `access` and `motorroad`, which override the default of the highway class. */
export function isWalkable({ highway = '', foot = '', access = '', motorroad }: OsmTags): boolean {
  if (EXCLUDED_HIGHWAYS.has(highway) || DENYING_VALUES.has(foot)) return false;
  if (ALLOWING_VALUES.has(foot)) return true;
  return WALKABLE_HIGHWAYS.has(highway) && !DENYING_VALUES.has(access) && motorroad !== 'yes';
}

export function isBelowGround({ tunnel, layer }: OsmTags): boolean {
  return tunnel === 'yes' || tunnel === 'culvert' || Number(layer) < 0;
}
