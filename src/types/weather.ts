import type { Coordinate, Forecast } from './api';

/** The last forecast that was fetched, with the mesh centre that it was requested for. */
export interface WeatherCache extends Coordinate, Forecast {
  fetchedAt: string;
}

export interface ForecastPoint {
  source: 'position' | 'cityHall';
  meshCenter: Coordinate;
}
