import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import type { TabParamList } from '@/types/navigation';

import { UnreadBadge } from './UnreadBadge';

const TAB_ICONS = {
  Map: 'map',
  Notices: 'notifications',
  Safety: 'people',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  tabName: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({
  tabName,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tabName}`);
  const icon = TAB_ICONS[tabName];
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      accessibilityLabel={
        unreadCount > 0 ? t('common.tabWithUnread', { label, unreadCount }) : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {unreadCount > 0 && <UnreadBadge unreadCount={unreadCount} />}
      </View>
      <Typography variant="label" color={color} isBold={isSelected} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A label wider than `minWidth` takes space from its neighbours instead of wrapping.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  label: { textAlign: 'center' },
});
