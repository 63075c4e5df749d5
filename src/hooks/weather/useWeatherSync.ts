import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import type { RootState } from '@/redux/rootReducer';
import { selectIsForeground, selectIsOnline } from '@/redux/slices/deviceSlice';
import { refreshWeather } from '@/redux/thunks/weatherThunks';

import { useForecastPoint } from './useForecastPoint';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;
/** Without this wait, each launch would replace the cached forecast with the city hall's. */
const FIRST_FIX_TIMEOUT_MS = 10_000;

function selectIsAwaitingFirstFix({ device, location }: RootState): boolean {
  return (
    device.permissions.location === 'granted' &&
    location.fix === null &&
    !location.hasPositioningError
  );
}

/** Keeps the forecast current while the app is in the foreground, online and has a data pack. */
export function useWeatherSync(): void {
  const dispatch = useStoreDispatch();
  const { lat, lon } = useForecastPoint()?.meshCenter ?? {};
  const isAwaitingFirstFix = useStoreSelector(selectIsAwaitingFirstFix);
  const isEnabled = useStoreSelector(
    (state) =>
      selectIsForeground(state) && selectIsOnline(state) && state.dataPack.status === 'ready',
  );

  useEffect(() => {
    if (!isEnabled || lat === undefined || lon === undefined) return undefined;
    const controller = new AbortController();
    const refreshForecast = (): void =>
      void dispatch(refreshWeather({ lat, lon }, controller.signal));

    const firstFixTimer = isAwaitingFirstFix
      ? setTimeout(refreshForecast, FIRST_FIX_TIMEOUT_MS)
      : undefined;
    if (!isAwaitingFirstFix) refreshForecast();
    const expiryTimer = setInterval(refreshForecast, EXPIRY_CHECK_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(expiryTimer);
      controller.abort();
    };
  }, [dispatch, isAwaitingFirstFix, isEnabled, lat, lon]);
}
