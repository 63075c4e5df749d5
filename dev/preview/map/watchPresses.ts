import type { LatLng, LeafletMouseEvent, Map as LeafletMap } from 'leaflet';

import type { Unsubscribe } from '@/types/device';

const LONG_PRESS_DURATION_MS = 500;

interface PressHandlers {
  onPress(point: LatLng): void;
  onLongPress(point: LatLng): void;
}

/** A held pointer is a long press, and so is a right click. */
export function watchPresses(
  map: LeafletMap,
  { onPress, onLongPress }: PressHandlers,
): Unsubscribe {
  const listeners = new AbortController();
  let timer: number | undefined;
  let isLongPress = false;

  function cancelTimer(): void {
    window.clearTimeout(timer);
  }

  function reportLongPress(point: LatLng): void {
    if (!isLongPress) onLongPress(point);
    isLongPress = true;
  }

  function startTimer(event: PointerEvent): void {
    cancelTimer();
    isLongPress = false;
    const point = map.mouseEventToLatLng(event);
    timer = window.setTimeout(() => reportLongPress(point), LONG_PRESS_DURATION_MS);
  }

  const mapHandlers = {
    dragstart: cancelTimer,
    zoomstart: cancelTimer,
    contextmenu: ({ latlng }: LeafletMouseEvent) => reportLongPress(latlng),
    click({ latlng }: LeafletMouseEvent): void {
      if (!isLongPress) onPress(latlng);
    },
  };
  map.on(mapHandlers);
  map.getContainer().addEventListener('pointerdown', startTimer, { signal: listeners.signal });
  window.addEventListener('pointerup', cancelTimer, { signal: listeners.signal });

  return () => {
    cancelTimer();
    listeners.abort();
    map.off(mapHandlers);
  };
}
