import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { LabelValueLayout } from './LabelValueLayout';
import { Typography, type TypographyProps } from './Typography';

export interface RowContentProps {
  label: string;
  /** Omitted with large text, where the label needs the width. */
  icon?: IconName;
  description?: string;
  value?: string;
  valueProps?: Pick<TypographyProps, 'language' | 'selectable'>;
  trailing?: ReactNode;
}

/** The layout that ListRow and SwitchRow share. */
export function RowContent({
  label,
  icon,
  description,
  value,
  valueProps,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {icon && !isLargeText && <Icon name={icon} size={22} color="primary" />}
      <LabelValueLayout>
        <Typography>{label}</Typography>
        {value ? (
          <Typography isBold {...valueProps}>
            {value}
          </Typography>
        ) : null}
        {description ? (
          <Typography variant="caption" color="textSecondary" style={styles.description}>
            {description}
          </Typography>
        ) : null}
      </LabelValueLayout>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { width: '100%' },
});
