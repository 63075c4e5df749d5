import { isCacheLocal, isForecastExpired, listUpcomingHours } from '@/domain/weather/forecast';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import type { ForecastHour } from '@/types/api';
import type { ForecastPoint } from '@/types/weather';

import { useForecastPoint } from './useForecastPoint';

type WeatherView =
  | { status: 'loading' | 'offline' | 'notPublished' | 'failed' }
  | {
      status: 'ready';
      hours: ForecastHour[];
      fetchedAt: string;
      isStale: boolean;
      /** `previous`: the cached forecast is for somewhere that the user has since left. */
      source: ForecastPoint['source'] | 'previous';
    };

export function useWeather(nowMs: number): WeatherView {
  const point = useForecastPoint();
  const isOnline = useStoreSelector(selectIsOnline);
  const { cache, fetchError } = useStoreSelector((state) => state.weather);
  const hours = cache ? listUpcomingHours(cache, nowMs) : [];

  if (cache && hours.length > 0) {
    return {
      status: 'ready',
      hours,
      fetchedAt: cache.fetchedAt,
      isStale: !isOnline || isForecastExpired(cache, nowMs),
      source: point && isCacheLocal(cache, point.meshCenter) ? point.source : 'previous',
    };
  }
  if (!isOnline) return { status: 'offline' };
  const wasFetchedEmpty =
    cache && listUpcomingHours(cache, Date.parse(cache.fetchedAt)).length === 0;
  return { status: fetchError ?? (wasFetchedEmpty ? 'notPublished' : 'loading') };
}
