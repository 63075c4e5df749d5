import type { TFunction } from 'i18next';

import type { ForecastHour } from '@/types/api';

import { formatTime } from './dateFormat';

/** Keeps a decimal below 1 mm, so that drizzle does not read as no rain. */
export function roundPrecipitation(precipMm: number): number {
  return precipMm < 1 ? Math.round(precipMm * 10) / 10 : Math.round(precipMm);
}

export function formatSpokenHour(t: TFunction, hour: ForecastHour): string {
  return t('weather.spokenHour', {
    time: formatTime(hour.time),
    symbol: t(`weather.symbols.${hour.symbol}`),
    tempC: Math.round(hour.tempC),
    precipMm: roundPrecipitation(hour.precipMm),
    windMs: Math.round(hour.windMs),
  });
}
