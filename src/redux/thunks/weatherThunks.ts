import { isCacheValid } from '@/domain/weather/forecast';
import { setWeatherCache, setWeatherFetchError } from '@/redux/slices/weatherSlice';
import type { AppThunk } from '@/redux/store';
import { hasHttpStatus } from '@/services/api/errors';
import type { Coordinate } from '@/types/api';
import { forecastSchema } from '@/validations/weather.schemas';

/**
 * Fetches the forecast for `meshCenter` unless the cache is valid for it. Never rejects: a failure
 * leaves the cache, and a result that arrives after `signal` has aborted is discarded.
 */
export function refreshWeather(meshCenter: Coordinate, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { content }) => {
    const { device, weather } = getState();
    if (device.isDeletingData) return;
    if (weather.cache && isCacheValid(weather.cache, meshCenter, Date.now())) return;

    try {
      const forecast = forecastSchema.parse(await content.fetchForecast(meshCenter));
      if (signal.aborted) return;
      dispatch(
        setWeatherCache({ ...meshCenter, ...forecast, fetchedAt: new Date().toISOString() }),
      );
    } catch (error) {
      if (signal.aborted) return;
      dispatch(setWeatherFetchError(hasHttpStatus(error, 404) ? 'notPublished' : 'failed'));
    }
  };
}
