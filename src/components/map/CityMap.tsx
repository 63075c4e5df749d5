import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FacilityFilter } from '@/domain/facilities/facilityFilter';
import {
  computeCameraInsets,
  computeUncoveredCenter,
  type MapCamera,
  type MapInsets,
} from '@/domain/map/camera';
import type { FacilityGroup } from '@/domain/map/clustering';
import { useBaseTileLayer } from '@/hooks/dataPack/useBaseTileLayer';
import { useHazardTileLayers } from '@/hooks/hazards/useHazardTileLayers';
import { useFacilityPins } from '@/hooks/map/useFacilityPins';
import { useMapRegion } from '@/hooks/map/useMapRegion';
import { usePositionOverlay } from '@/hooks/map/usePositionOverlay';
import { useViewSize } from '@/hooks/useViewSize';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/redux/hooks';
import type { Coordinate, Facility } from '@/types/api';
import type { MapPolygon, MapPolyline } from '@/types/map';

import { MapCaptions } from './MapCaptions';
import { createPointMarker, createTargetMarker } from './mapMarkers';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
const NO_POLYLINES: MapPolyline[] = [];

interface CityMapProps {
  /** Must be memoised: the map moves when the object changes. */
  camera: MapCamera;
  /** After the user pans, `camera` is ignored until this changes. It defaults to `camera`. */
  cameraKey?: unknown;
  insets?: MapInsets;
  hasHazardLayers?: boolean;
  /** Draws clustered pins for the facilities that match. */
  facilityFilter?: FacilityFilter;
  /** Drawn as one large pin. */
  targetFacility?: Facility;
  markedPoint?: Coordinate | null;
  polylines?: MapPolyline[];
  polygons?: MapPolygon[];
  isInteractive?: boolean;
  onPress?: (point: Coordinate) => void;
  onLongPress?: (point: Coordinate) => void;
  onGroupPress?: (group: FacilityGroup, zoom: number) => void;
}

/** Fills its parent. Screen readers skip it, so each screen also gives its content as text. */
export function CityMap({
  camera,
  cameraKey = camera,
  insets = NO_INSETS,
  hasHazardLayers = false,
  facilityFilter,
  targetFacility,
  markedPoint,
  polylines = NO_POLYLINES,
  polygons = [],
  isInteractive = true,
  onPress,
  onLongPress,
  onGroupPress,
}: CityMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isScreenReaderEnabled = useStoreSelector((state) => state.device.isScreenReaderEnabled);
  const [size, handleLayout] = useViewSize();
  const [captionHeight, setCaptionHeight] = useState(0);
  const cameraInsets = computeCameraInsets(camera, insets, captionHeight);
  const { requestedRegion, visibleRegion, handleRegionChange } = useMapRegion(
    camera,
    cameraKey,
    size,
    cameraInsets,
  );
  const pins = useFacilityPins(facilityFilter, visibleRegion, size);
  const position = usePositionOverlay();
  const baseLayer = useBaseTileLayer();
  const hazardLayers = useHazardTileLayers();

  const tileLayers = useMemo(
    () => [...(baseLayer ? [baseLayer] : []), ...(hasHazardLayers ? hazardLayers : [])],
    [baseLayer, hasHazardLayers, hazardLayers],
  );
  const selectionMarkers = useMemo(
    () => [
      ...(markedPoint ? [createPointMarker('markedPoint', markedPoint, t)] : []),
      ...(targetFacility ? [createTargetMarker(targetFacility)] : []),
    ],
    [markedPoint, t, targetFacility],
  );

  function handleMarkerPress(markerId: string): void {
    const group = pins.groupsByMarkerId.get(markerId);
    if (group) onGroupPress?.(group, visibleRegion.zoom);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <View aria-hidden={isScreenReaderEnabled} style={StyleSheet.absoluteFill}>
        <MapView
          region={requestedRegion}
          tileLayers={tileLayers}
          markers={[...position.markers, ...pins.markers, ...selectionMarkers]}
          polylines={polylines}
          polygons={[...polygons, ...position.polygons]}
          isInteractive={isInteractive}
          onPress={onPress}
          onLongPress={onLongPress}
          onMarkerPress={handleMarkerPress}
          onRegionChange={handleRegionChange}
        />
      </View>
      <MapCaptions
        center={computeUncoveredCenter(visibleRegion, cameraInsets)}
        insets={insets}
        onHeightChange={setCaptionHeight}
      />
    </View>
  );
}
