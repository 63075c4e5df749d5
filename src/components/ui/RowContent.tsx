import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface RowContentProps {
  label: string;
  /** Omitted with large text, where the label needs the width. */
  icon?: IconName;
  description?: string;
  value?: string;
  trailing?: ReactNode;
}

/** The layout that ListRow and SwitchRow share. */
export function RowContent({
  label,
  icon,
  description,
  value,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {icon && !isLargeText && <Icon name={icon} size={22} color="primary" />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Typography>{label}</Typography>
          {value ? <Typography isBold>{value}</Typography> : null}
        </View>
        {description ? (
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingVertical: spacing.sm },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
