import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHeadline, getPublishedText } from '@/i18n/noticeText';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';

interface NoticeHeadlineProps {
  notice: PublishedNotice;
  placeLabel: string;
  hasEnded: boolean;
  role?: 'heading';
}

/** The headline, the Japanese title where the headline had to be composed, and the place. */
export function NoticeHeadline({
  notice,
  placeLabel,
  hasEnded,
  role,
}: NoticeHeadlineProps): ReactElement {
  const language = useLanguage();
  const text = getPublishedText(notice, language);
  const color = hasEnded ? 'textSecondary' : 'text';

  return (
    <>
      <Typography role={role} variant="subheading" color={color} isBold={!hasEnded}>
        {formatHeadline(notice, language)}
      </Typography>
      {text.language !== language && (
        <Typography color={color} language={text.language}>
          {text.title}
        </Typography>
      )}
      <View style={styles.place}>
        <FirstLineIcon
          name="location-outline"
          size={15}
          color="textSecondary"
          textVariant="caption"
        />
        <Typography variant="caption" color="textSecondary" numberOfLines={2}>
          {placeLabel}
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', gap: spacing.xxs },
});
