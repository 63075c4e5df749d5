import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { getPublishedText } from '@/i18n/noticeText';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';

import { NoticeHeadline } from './NoticeHeadline';

interface NoticeTextProps {
  notice: PublishedNotice;
  hasEnded: boolean;
}

/** The headline and the body, which is selectable so that it can be pasted into a translator. */
export function NoticeText({ notice, hasEnded }: NoticeTextProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const text = getPublishedText(notice, language);

  return (
    <View style={styles.text}>
      <NoticeHeadline role="heading" notice={notice} hasEnded={hasEnded} />
      <Typography
        selectable
        variant={isLargeText ? 'body' : 'subheading'}
        isBold={false}
        color={hasEnded ? 'textSecondary' : 'text'}
        language={text.language}>
        {text.body}
      </Typography>
      {text.language !== language && (
        <Typography variant="caption" color="textSecondary">
          {t('alerts.detail.japaneseOnly')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
