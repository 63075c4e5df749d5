import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import { formatTime } from '@/i18n/dateFormat';
import { formatSpokenHour, roundPrecipitation } from '@/i18n/weatherFormat';
import { radius, spacing } from '@/theme';
import type { ForecastHour } from '@/types/api';

import { WeatherIcon } from './WeatherIcon';

/** JMA's threshold for 強い雨 (heavy rain), in millimetres an hour. */
const HEAVY_RAIN_MM = 20;

interface WeatherHourProps {
  hour: ForecastHour;
}

export function WeatherHour({ hour }: WeatherHourProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const precipMm = roundPrecipitation(hour.precipMm);
  const backgroundColor = precipMm >= HEAVY_RAIN_MM ? colors.primaryTint : colors.background;

  return (
    <View
      accessible
      role="img"
      aria-label={formatSpokenHour(t, hour)}
      style={[styles.hour, { backgroundColor }]}>
      <Typography variant="caption" color="textSecondary" language="en">
        {formatTime(hour.time)}
      </Typography>
      <WeatherIcon hour={hour} size={28} />
      <Typography variant="caption">{t(`weather.symbols.${hour.symbol}`)}</Typography>
      <Typography variant="heading" language="en">{`${Math.round(hour.tempC)}°`}</Typography>
      <Typography
        variant="caption"
        language="en"
        color={precipMm > 0 ? 'primary' : 'textSecondary'}
        isBold={precipMm > 0}>
        {`${precipMm} mm`}
      </Typography>
      <Typography variant="caption" color="textSecondary" language="en">
        {`${Math.round(hour.windMs)} m/s`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hour: { minWidth: 60, alignItems: 'center', padding: spacing.xs, borderRadius: radius.control },
});
