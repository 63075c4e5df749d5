import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useWeather } from '@/hooks/weather/useWeather';
import { formatSpokenHour, roundPrecipitation } from '@/i18n/weatherFormat';
import { spacing } from '@/theme';

import { WeatherIcon } from './WeatherIcon';

/** The current hour. It has no room for a timestamp, so it leaves a stale forecast to the strip. */
export function WeatherSummary(): ReactElement | null {
  const { t } = useTranslation();
  const weather = useWeather(useCurrentTime());
  const isCurrent = weather.status === 'ready' && !weather.isStale && weather.source !== 'previous';
  const hour = isCurrent ? weather.hours[0] : undefined;
  if (hour === undefined) return null;

  return (
    <View accessible role="img" aria-label={formatSpokenHour(t, hour)} style={styles.summary}>
      <WeatherIcon hour={hour} size={20} />
      <Typography variant="caption" color="textSecondary" language="en">
        {`${Math.round(hour.tempC)}° · ${roundPrecipitation(hour.precipMm)} mm/h`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
