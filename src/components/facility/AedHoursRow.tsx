import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PublishedTextRow } from '@/components/common/PublishedTextRow';
import { Icon } from '@/components/ui/Icon';
import { LabelValueLayout } from '@/components/ui/LabelValueLayout';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { translateAedHours } from '@/i18n/aedHoursFormat';
import { spacing } from '@/theme';

interface AedHoursRowProps {
  aedHours: string | null;
}

/** The city's Japanese follows a translation, so that it can be checked or shown to a passer-by. */
export function AedHoursRow({ aedHours }: AedHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const label = t('facility.detail.aedHours');
  const translation = aedHours === null ? null : translateAedHours(aedHours, language);
  if (aedHours === null || translation === null) {
    return <PublishedTextRow icon="time-outline" label={label} text={aedHours} />;
  }

  // Not a ListRow, whose description can be neither marked as Japanese nor selected.
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name="time-outline" size={22} color="primary" />}
      <LabelValueLayout>
        <Typography>{label}</Typography>
        <Typography isBold>{translation}</Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          language="ja"
          selectable
          style={styles.publishedText}>
          {aedHours}
        </Typography>
      </LabelValueLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  publishedText: { width: '100%' },
});
