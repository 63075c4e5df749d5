import type { Layer, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Keeps one Leaflet layer per item. An item is replaced only when its content changes. */
export function useLeafletLayers<Item>(
  map: LeafletMap | null,
  items: Item[],
  createLayer: (item: Item) => Layer,
): void {
  const layersRef = useRef(new Map<string, Layer>());
  const createItemLayer = useEffectEvent(createLayer);

  useEffect(() => {
    if (map === null) return;
    const previousLayers = layersRef.current;
    const layers = new Map<string, Layer>();
    for (const item of items) {
      const key = JSON.stringify(item);
      layers.set(key, (previousLayers.get(key) ?? createItemLayer(item)).addTo(map));
    }
    previousLayers.forEach((layer, key) => {
      if (!layers.has(key)) layer.remove();
    });
    layersRef.current = layers;
  }, [items, map]);
}
