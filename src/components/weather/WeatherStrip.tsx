import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TitleRow } from '@/components/layout/TitleRow';
import { Callout } from '@/components/ui/Callout';
import { ChipRow } from '@/components/ui/ChipRow';
import { Divider } from '@/components/ui/Divider';
import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { useWeather } from '@/hooks/weather/useWeather';
import { formatRecentTime } from '@/i18n/dateFormat';
import { spacing } from '@/theme';

import { WeatherHour } from './WeatherHour';

export function WeatherStrip(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useCurrentTime();
  const weather = useWeather(nowMs);
  const isStale = weather.status === 'ready' && weather.isStale;

  return (
    <View style={styles.strip}>
      <Divider />
      <TitleRow
        variant="subheading"
        title={t('weather.title')}
        accessory={
          isStale && <Pill tone="caution" icon="time-outline" label={t('weather.stale')} />
        }
      />
      {weather.status === 'ready' ? (
        <>
          <ChipRow fadeColor="surface">
            {weather.hours.map((hour) => (
              <WeatherHour key={hour.time} hour={hour} />
            ))}
          </ChipRow>
          <Typography variant="caption" color={isStale ? 'caution' : 'textSecondary'}>
            {[
              t(`weather.sources.${weather.source}`),
              t('weather.fetchedAt', {
                time: formatRecentTime(weather.fetchedAt, language, nowMs),
              }),
            ].join(t('common.factSeparator'))}
          </Typography>
        </>
      ) : (
        <Callout
          tone="neutral"
          icon={weather.status === 'loading' ? 'time-outline' : 'cloud-offline-outline'}
          message={t(`weather.unavailable.${weather.status}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xxs, marginTop: spacing.xxs, marginBottom: spacing.md },
});
