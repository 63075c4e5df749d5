import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { type MapInsets, NEIGHBOURHOOD_ZOOM } from '@/domain/map/camera';
import type { FacilityGroup } from '@/domain/map/clustering';
import { listPolygonRings } from '@/domain/map/rings';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectDefaultOrigin } from '@/redux/selectors/mapSelectors';
import { markPoint, moveCamera, setSheetView } from '@/redux/slices/mapSlice';
import { mapColors } from '@/theme/mapColors';
import type { AreaGeometry, Coordinate } from '@/types/api';
import type { MapPolygon } from '@/types/map';

import { CityMap } from './CityMap';

const CLUSTER_ZOOM_STEP = 2;

interface FacilityMapProps {
  cityHall: Coordinate;
  insets: MapInsets;
}

function createAreaPolygons(geometry: AreaGeometry): MapPolygon[] {
  return listPolygonRings(geometry).map((rings, index) => ({
    ...rings,
    id: `area:${index}`,
    strokeColor: mapColors.selection,
    strokeWidth: 3,
    fillColor: mapColors.selectionFill,
  }));
}

/** The Map tab's map, connected to the `map` slice. */
export function FacilityMap({ cityHall, insets }: FacilityMapProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { camera, cameraRequestId, filter, highlightedArea, markedPoint } = useStoreSelector(
    (state) => state.map,
  );
  const origin = useStoreSelector((state) => selectDefaultOrigin(state, cityHall));
  const originCamera = useMemo(
    () => ({ center: origin.point, zoom: NEIGHBOURHOOD_ZOOM }),
    [origin],
  );
  const polygons = useMemo(
    () => (highlightedArea ? createAreaPolygons(highlightedArea.geometry) : []),
    [highlightedArea],
  );

  function handleGroupPress({ kind, coordinate, facilities }: FacilityGroup, zoom: number): void {
    if (kind === 'cluster') {
      dispatch(moveCamera({ center: coordinate, zoom: zoom + CLUSTER_ZOOM_STEP }));
    } else if (facilities.length > 1) {
      dispatch(setSheetView({ kind: 'site', facilityIds: facilities.map(({ id }) => id) }));
    } else {
      navigation.navigate('FacilityDetail', { facilityId: facilities[0].id });
    }
  }

  function handleLongPress(point: Coordinate): void {
    dispatch(markPoint(point));
    navigation.navigate('HazardCheck', { point });
  }

  return (
    <CityMap
      camera={camera ?? originCamera}
      cameraKey={cameraRequestId}
      insets={insets}
      hasHazardLayers
      facilityFilter={filter}
      markedPoint={markedPoint}
      polygons={polygons}
      onGroupPress={handleGroupPress}
      onLongPress={handleLongPress}
    />
  );
}
