import 'leaflet/dist/leaflet.css';
import './map.css';

import { layerGroup, Map as Leaflet } from 'leaflet';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/mapZoom';
import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/types/map';

import {
  convertFromLatLng,
  convertToLatLng,
  createMarkerLayer,
  createPolygonLayer,
  createPolylineLayer,
} from './leafletLayers';
import { PackTileLayer } from './PackTileLayer';
import { useLeafletLayers } from './useLeafletLayers';
import { watchPresses } from './watchPresses';

/** Stands in for the native map. */
export function LeafletMap(props: MapViewProps): ReactElement {
  const { region, tileLayers, markers, polygons, polylines, isInteractive } = props;
  const { files } = useServices();
  const [map, setMap] = useState<Leaflet | null>(null);
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  const attachMap = useCallback((container: HTMLDivElement) => {
    const newMap = new Leaflet(container, {
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
    });
    const stopWatchingPresses = watchPresses(newMap, {
      onPress: (point) => propsRef.current.onPress?.(convertFromLatLng(point)),
      onLongPress: (point) => propsRef.current.onLongPress?.(convertFromLatLng(point)),
    });
    newMap.on('moveend', () => {
      const center = convertFromLatLng(newMap.getCenter());
      propsRef.current.onRegionChange?.({ center, zoom: newMap.getZoom() });
    });
    // A screen that is covered has no size, and its map must keep its region.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0) newMap.invalidateSize();
    });
    resizeObserver.observe(container);
    setMap(newMap);

    return () => {
      resizeObserver.disconnect();
      stopWatchingPresses();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setView(convertToLatLng(region.center), region.zoom, { animate: false });
  }, [map, region]);

  useLeafletLayers(
    map,
    [...tileLayers.entries()],
    ([zIndex, tileLayer]) => new PackTileLayer(files, tileLayer, zIndex),
  );
  // One group, because Leaflet stacks shapes in insertion order.
  useLeafletLayers(map, [{ polygons, polylines }], () =>
    layerGroup([...polygons.map(createPolygonLayer), ...polylines.map(createPolylineLayer)]),
  );
  useLeafletLayers(map, markers, (marker) =>
    createMarkerLayer(marker, () => propsRef.current.onMarkerPress?.(marker.id)),
  );

  return <div ref={attachMap} className="preview-map" inert={!isInteractive} />;
}
