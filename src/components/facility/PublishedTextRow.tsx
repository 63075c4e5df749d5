import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LabelValueLayout } from '@/components/ui/LabelValueLayout';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface PublishedTextRowProps {
  icon: IconName;
  label: string;
  text: string | null;
}

/**
 * Japanese free text from the city. In English the label says that it is Japanese, and the
 * text is selectable, so that it can be copied into a translator.
 */
export function PublishedTextRow({ icon, label, text }: PublishedTextRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  if (!text) return <ListRow icon={icon} label={label} value={t('facility.detail.notStated')} />;

  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} size={22} />}
      <LabelValueLayout>
        <Typography>{t('facility.publishedTextLabel', { label })}</Typography>
        <Typography selectable isBold language="ja">
          {text}
        </Typography>
      </LabelValueLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
