import { useMemo } from 'react';

import { createGroupMarkers } from '@/components/map/mapMarkers';
import { type FacilityFilter, matchesFacilityFilter } from '@/domain/facilities/facilityFilter';
import { findFacilitiesInBounds } from '@/domain/facilities/facilityIndex';
import { computeRegionBounds, type ViewSize } from '@/domain/map/camera';
import { clusterFacilities, type FacilityGroup } from '@/domain/map/clustering';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useLanguage } from '@/hooks/useLanguage';
import { useStoreSelector } from '@/redux/hooks';
import { selectCurrentStatuses } from '@/redux/selectors/facilityStatusSelectors';
import type { MapMarker, MapRegion } from '@/types/map';

/** Pins are recomputed only when a movement ends, so they must extend beyond the view. */
const OVERSCAN_RATIO = 2;

interface FacilityPins {
  markers: MapMarker[];
  groupsByMarkerId: Map<string, FacilityGroup>;
}

/** The clustered pins around `region`; none without a `filter`. */
export function useFacilityPins(
  filter: FacilityFilter | undefined,
  region: MapRegion,
  { width, height }: ViewSize,
): FacilityPins {
  const language = useLanguage();
  const pack = useDataPack();
  const statuses = useStoreSelector(selectCurrentStatuses);
  const fetchedAt = useStoreSelector((state) => state.facilityStatuses.fetchedAt);

  const groups = useMemo(() => {
    if (!pack || !filter) return [];
    const bounds = computeRegionBounds(region, {
      width: width * OVERSCAN_RATIO,
      height: height * OVERSCAN_RATIO,
    });
    const facilities = findFacilitiesInBounds(pack.facilityIndex, bounds).filter((facility) =>
      matchesFacilityFilter(facility, filter),
    );
    return clusterFacilities(facilities, Math.round(region.zoom));
  }, [filter, height, pack, region, width]);

  return useMemo(() => {
    const pins = groups.flatMap((group) =>
      createGroupMarkers(group, statuses, fetchedAt, language).map((marker) => ({ marker, group })),
    );
    return {
      markers: pins.map(({ marker }) => marker),
      groupsByMarkerId: new Map(pins.map(({ marker, group }) => [marker.id, group])),
    };
  }, [fetchedAt, groups, language, statuses]);
}
