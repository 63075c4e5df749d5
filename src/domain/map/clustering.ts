import Supercluster from 'supercluster';

import { compareFacilityTypes } from '@/domain/facilities/facilityFilter';
import { computeDistanceM } from '@/domain/geo/geodesy';
import type { Coordinate, Facility } from '@/types/api';

import { NEIGHBOURHOOD_ZOOM } from './camera';
import { WORLD_SIZE } from './projection';

/** Pins closer than this, in points, would cover one another. */
const CLUSTER_RADIUS = 40;
/** Below `NEIGHBOURHOOD_ZOOM`, pins that merely do not touch would hide the map between them. */
const OVERVIEW_CLUSTER_RADIUS = 64;
/** About the grounds of a school. */
const SITE_RADIUS_M = 100;

/**
 * A `site` is one or more facilities at one spot, which zooming in may never separate. A `cluster`
 * is spread out, and splits at a higher zoom.
 */
export interface FacilityGroup {
  kind: 'site' | 'cluster';
  coordinate: Coordinate;
  /** Shelters first, then emergency sites, then AEDs. */
  facilities: [Facility, ...Facility[]];
}

function createGroup(members: Facility[], centroid: Coordinate): FacilityGroup {
  const facilities = members.sort(compareFacilityTypes) as FacilityGroup['facilities'];
  const { lat, lon } = facilities[0];
  const isOneSite = facilities.every(
    (facility) => computeDistanceM({ lat, lon }, facility) <= SITE_RADIUS_M,
  );
  return isOneSite
    ? { kind: 'site', coordinate: { lat, lon }, facilities }
    : { kind: 'cluster', coordinate: centroid, facilities };
}

/** Assigns every facility to one group. Only the level for the integer `zoom` is computed. */
export function clusterFacilities(facilities: Facility[], zoom: number): FacilityGroup[] {
  const clusterIndex = new Supercluster<{ facility: Facility }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: zoom < NEIGHBOURHOOD_ZOOM ? OVERVIEW_CLUSTER_RADIUS : CLUSTER_RADIUS,
    extent: WORLD_SIZE,
  }).load(
    facilities.map((facility) => ({
      type: 'Feature',
      properties: { facility },
      geometry: { type: 'Point', coordinates: [facility.lon, facility.lat] },
    })),
  );

  return clusterIndex.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster_id' in properties
        ? clusterIndex
            .getLeaves(properties.cluster_id, Infinity)
            .map((leaf) => leaf.properties.facility)
        : [properties.facility];
    return createGroup(members, { lat, lon });
  });
}
