import { useMemo } from 'react';

import { measureFacilitiesById } from '@/domain/facilities/facilityIndex';
import { type FacilityListItem, listFavouriteItems } from '@/domain/facilities/facilityList';
import { findNearbyFacilities } from '@/domain/facilities/nearby';
import { useStoreSelector } from '@/redux/hooks';
import { selectNearbyOrigin } from '@/redux/selectors/mapSelectors';
import { selectFavourites } from '@/redux/slices/favouritesSlice';
import { selectFacilityFilter, selectSheetView } from '@/redux/slices/mapSlice';
import type { DataPack } from '@/types/dataPack';

interface SheetItems {
  items: FacilityListItem[];
  /** Nothing is within 5 km, and `items` holds the nearest facility at any distance. */
  isBeyondRadius?: boolean;
}

export function useSheetItems({ facilityIndex, manifest }: DataPack): SheetItems {
  const { point } = useStoreSelector((state) => selectNearbyOrigin(state, manifest.cityHall));
  const view = useStoreSelector(selectSheetView);
  const filter = useStoreSelector(selectFacilityFilter);
  const favourites = useStoreSelector(selectFavourites);

  return useMemo(() => {
    switch (view.kind) {
      case 'site':
        return { items: measureFacilitiesById(facilityIndex, point, view.facilityIds) };
      case 'favourites':
        return { items: listFavouriteItems(facilityIndex, point, favourites) };
      case 'nearby': {
        const { withinRadius, nearestBeyondRadius } = findNearbyFacilities(
          facilityIndex,
          point,
          filter,
        );
        return nearestBeyondRadius
          ? { items: [nearestBeyondRadius], isBeyondRadius: true }
          : { items: withinRadius };
      }
    }
  }, [facilityIndex, favourites, filter, point, view]);
}
