import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useStoreSelector } from '@/redux/hooks';
import { selectUnreadNoticeCount } from '@/redux/selectors/noticeSelectors';
import { radius, SCREEN_INSET, spacing } from '@/theme';
import type { TabParamList } from '@/types/navigation';

import { TabButton } from './TabButton';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const unreadCount = useStoreSelector(selectUnreadNoticeCount);
  const bottom = Math.max(insets.bottom, spacing.xs);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height + bottom)}
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: shadows.floating,
        },
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tabName={route.name as keyof TabParamList}
          isSelected={index === state.index}
          unreadCount={route.name === 'Notices' ? unreadCount : 0}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_INSET,
    right: SCREEN_INSET,
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.tabBar,
    borderWidth: 1,
  },
});
