import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageFaultCallout } from '@/components/common/StorageFaultCallout';

import { ScreenContainer } from './ScreenContainer';
import { ScrollContent } from './ScrollContent';
import { TitleRow } from './TitleRow';

interface TabScreenLayoutProps {
  title: string;
  children: ReactNode;
}

/** A tab with a large title, whose content scrolls clear of the floating tab bar. */
export function TabScreenLayout({ title, children }: TabScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();

  return (
    <ScreenContainer>
      <View style={{ height: insets.top }} />
      <ScrollContent bottomInset={tabBarHeight}>
        <TitleRow variant="title" title={title} />
        <StorageFaultCallout />
        {children}
      </ScrollContent>
    </ScreenContainer>
  );
}
