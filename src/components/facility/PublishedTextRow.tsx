import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface PublishedTextRowProps {
  icon: IconName;
  label: string;
  text: string | null;
  /** Shown before `text` where the app can put it in the user's language. */
  translatedText?: string;
}

/** Japanese free text from the city's list. It is selectable, so that it can be copied or translated. */
export function PublishedTextRow({
  icon,
  label,
  text,
  translatedText,
}: PublishedTextRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} size={22} />}
      <View style={styles.texts}>
        <Typography>{label}</Typography>
        {translatedText ? <Typography isBold>{translatedText}</Typography> : null}
        {text ? (
          <Typography selectable isBold={!translatedText} language="ja">
            {text}
          </Typography>
        ) : (
          <Typography isBold>{t('facility.detail.notStated')}</Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
