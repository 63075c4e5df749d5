import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDataPack } from '@/hooks/dataPack/useDataPack';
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
  const hasPack = useDataPack() !== null;
  const isOverNearbyList = hasPack && state.routes[state.index]?.name === 'Map';
  const backdropColor = isOverNearbyList ? colors.surface : colors.background;

  // The opaque backdrop hides the fragments of rows that would show, and take taps, around the bar.
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.backdrop,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          backgroundColor: backdropColor,
          // Fades the content out; a hard edge would show beside the bar's rounded corners.
          boxShadow: `0 0 6px 6px ${backdropColor}`,
        },
      ]}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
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
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: SCREEN_INSET },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.tabBar,
    borderWidth: 1,
  },
});
