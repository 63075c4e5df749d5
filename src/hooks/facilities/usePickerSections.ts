import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findNearestFacilities,
  type MeasuredFacility,
  measureFacilitiesById,
} from '@/domain/facilities/facilityIndex';
import { searchFacilities } from '@/domain/facilities/facilitySearch';
import { NEARBY_LIMIT } from '@/domain/facilities/nearby';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import { selectDefaultOrigin } from '@/redux/selectors/mapSelectors';
import { selectFavourites } from '@/redux/slices/favouritesSlice';
import type { Facility, FacilityType } from '@/types/api';

interface PickerSection {
  title: string;
  items: MeasuredFacility[];
}

/** Search results, or favourites and the nearest facilities for an empty `query`. Null without a pack. */
export function usePickerSections(query: string, types: FacilityType[]): PickerSection[] | null {
  const { t } = useTranslation();
  const pack = useDataPack();
  const origin = useStoreSelector(
    (state) => pack && selectDefaultOrigin(state, pack.manifest.cityHall).point,
  );
  const favourites = useStoreSelector(selectFavourites);

  const sections = useMemo(() => {
    if (!pack || !origin) return null;
    const index = pack.facilityIndex;
    const isEligible = (facility: Facility): boolean => types.includes(facility.type);
    if (query.trim() !== '') {
      return [
        {
          title: t('map.search.results'),
          items: searchFacilities(index, origin, query, isEligible),
        },
      ];
    }

    const favouriteIds = favourites.map(({ facilityId }) => facilityId);
    const favouriteItems = measureFacilitiesById(index, origin, favouriteIds).filter(
      ({ facility }) => isEligible(facility),
    );
    const nearestItems = findNearestFacilities(index, origin, {
      limit: NEARBY_LIMIT,
      predicate: (facility) => isEligible(facility) && !favouriteIds.includes(facility.id),
    });
    return [
      { title: t('map.favourites.title'), items: favouriteItems },
      { title: t('map.nearby.title'), items: nearestItems },
    ];
  }, [favourites, origin, pack, query, t, types]);

  return sections && sections.filter(({ items }) => items.length > 0);
}
