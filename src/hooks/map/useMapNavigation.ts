import { useNavigation } from '@react-navigation/native';

import { computeDistanceM } from '@/domain/geo/geodesy';
import { useAppStore } from '@/redux/hooks';
import {
  highlightArea,
  type HighlightedArea,
  showFacilitiesForHazard,
} from '@/redux/slices/mapSlice';
import type { Coordinate, HazardType } from '@/types/api';

/** A point this close to the user is their position, and the list must keep following them. */
const SAME_POSITION_RADIUS_M = 50;

interface MapNavigation {
  openMapTab(): void;
  /** Lists the facilities for `hazardType` (null for all), measured from `point`. */
  openFacilitiesForHazard(hazardType: HazardType | null, point: Coordinate): void;
  openArea(area: HighlightedArea): void;
}

/** Opens the Map tab from any screen, closing the screens above the tabs. */
export function useMapNavigation(): MapNavigation {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();

  function openMapTab(): void {
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return {
    openMapTab,
    openFacilitiesForHazard(hazardType, point) {
      const { fix } = getState().location;
      const isUserPosition = fix !== null && computeDistanceM(fix, point) < SAME_POSITION_RADIUS_M;
      dispatch(showFacilitiesForHazard({ hazardType, point: isUserPosition ? null : point }));
      openMapTab();
    },
    openArea(area) {
      dispatch(highlightArea(area));
      openMapTab();
    },
  };
}
