import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { countItemsInState, type Readiness } from '@/domain/readiness/readiness';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import { type ColorToken, spacing } from '@/theme';

interface ReadinessSummaryProps {
  readiness: Readiness;
  lastContactAt: string | null;
  nowMs: number;
}

export function ReadinessSummary({
  readiness,
  lastContactAt,
  nowMs,
}: ReadinessSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function getHeadline(): { title: string; icon: IconName; color: ColorToken } {
    const count = countItemsInState(readiness, 'needsFix');
    if (count > 0) {
      return {
        title: t('settings.readiness.fixCount', { count }),
        icon: 'shield-half',
        color: 'caution',
      };
    }
    return countItemsInState(readiness, 'pending') > 0
      ? { title: t('settings.readiness.checking'), icon: 'shield-outline', color: 'textSecondary' }
      : { title: t('settings.readiness.ready'), icon: 'shield-checkmark', color: 'success' };
  }

  const { title, icon, color } = getHeadline();
  return (
    <View style={styles.summary}>
      <Icon name={icon} size={38} color={color} />
      <View style={styles.texts}>
        <Typography variant="subheading" role="heading">
          {title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {lastContactAt
            ? t('settings.readiness.lastContactAt', {
                time: formatRecentTime(lastContactAt, language, nowMs),
              })
            : t('settings.readiness.noContact')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
