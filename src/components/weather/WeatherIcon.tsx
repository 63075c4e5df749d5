import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorToken } from '@/theme';
import type { ForecastHour, WeatherSymbol } from '@/types/api';

const DAY_START_HOUR = 6;
const NIGHT_START_HOUR = 18;

const SYMBOL_ICONS: Record<
  WeatherSymbol,
  { name: IconName; nightName?: IconName; color: ColorToken }
> = {
  clear: { name: 'sunny', nightName: 'moon', color: 'caution' },
  partly_cloudy: { name: 'partly-sunny', nightName: 'cloudy-night', color: 'textSecondary' },
  cloudy: { name: 'cloudy', color: 'textSecondary' },
  fog: { name: 'reorder-four', color: 'textSecondary' },
  rain: { name: 'rainy-outline', color: 'primary' },
  heavy_rain: { name: 'rainy', color: 'primary' },
  thunder: { name: 'thunderstorm', color: 'primary' },
  sleet: { name: 'snow-outline', color: 'primary' },
  snow: { name: 'snow', color: 'primary' },
};

interface WeatherIconProps {
  hour: ForecastHour;
  size: number;
}

export function WeatherIcon({ hour, size }: WeatherIconProps): ReactElement {
  const { name, nightName = name, color } = SYMBOL_ICONS[hour.symbol];
  const hourOfDay = new Date(hour.time).getHours();
  const isDaytime = hourOfDay >= DAY_START_HOUR && hourOfDay < NIGHT_START_HOUR;
  return <Icon name={isDaytime ? name : nightName} size={size} color={color} />;
}
