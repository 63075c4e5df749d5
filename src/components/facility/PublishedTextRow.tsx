import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface PublishedTextRowProps {
  icon: IconName;
  label: string;
  text: string | null;
}

/** Japanese free text from the city's list. It is selectable, so that it can be copied or translated. */
export function PublishedTextRow({ icon, label, text }: PublishedTextRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} />
      <View style={styles.texts}>
        <Typography variant="caption" color="textSecondary">
          {label}
        </Typography>
        {text ? (
          <Typography selectable language="ja">
            {text}
          </Typography>
        ) : (
          <Typography>{t('facility.detail.notStated')}</Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
