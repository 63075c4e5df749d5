import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { formatTime } from '@/i18n/dateFormat';
import { formatSpokenHour, roundPrecipitation } from '@/i18n/weatherFormat';
import { radius, spacing } from '@/theme';
import type { ForecastHour } from '@/types/api';
import type { Language } from '@/types/device';

import { computeHourWidth } from './hourWidth';
import { WeatherIcon } from './WeatherIcon';

/** JMA's threshold for 強い雨 (heavy rain), in millimetres an hour. */
const HEAVY_RAIN_MM = 20;
/** The width of an hour's usual longest line at 100% text. A longer line widens its hour. */
const TEXT_WIDTHS: Record<Language, number> = { ja: 45, en: 66 };

interface WeatherHourProps {
  hour: ForecastHour;
}

export function WeatherHour({ hour }: WeatherHourProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = computeHourWidth(width, TEXT_WIDTHS[language] * fontScale + 2 * spacing.xxs);
  const precipMm = roundPrecipitation(hour.precipMm);
  const backgroundColor = precipMm >= HEAVY_RAIN_MM ? colors.primaryTint : colors.background;

  return (
    <View
      accessible
      role="img"
      aria-label={formatSpokenHour(t, hour)}
      style={[styles.hour, { minWidth, backgroundColor }]}>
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
  hour: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
