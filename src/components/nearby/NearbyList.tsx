import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedEvacuationAdvice } from '@/components/alerts/PinnedEvacuationAdvice';
import { FacilityList } from '@/components/facility/FacilityList';
import { ScrollEdge } from '@/components/layout/ScrollEdge';
import { WeatherStrip } from '@/components/weather/WeatherStrip';
import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useSheetItems } from '@/hooks/facilities/useSheetItems';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import { useStoreSelector } from '@/redux/hooks';
import { selectSheetView } from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';
import type { DataPack } from '@/types/dataPack';

import { EmptyListMessage } from './EmptyListMessage';
import { FilterChips } from './FilterChips';
import { ListNotes } from './ListNotes';
import { NearbyTitle } from './NearbyTitle';

interface NearbyListProps extends Pick<
  ComponentProps<typeof FacilityList>,
  'ref' | 'renderScrollComponent'
> {
  pack: DataPack;
  /** The list fills the screen, so it has room for two rows of chips. */
  isFullHeight: boolean;
  /** The list is drawn over the Map's banners. */
  areBannersCovered?: boolean;
  /** Only the first line shows, which must be the title and not a fragment of the advice. */
  isCollapsed?: boolean;
  /** Applies at full height. */
  minAdviceHeight?: number;
  /** Receives 0 when there is no advice. */
  onAdviceHeightChange?: (height: number) => void;
  /** Receives the height of the notes between the chips and the first row. */
  onNotesHeightChange?: (height: number) => void;
  /** Scrolls with the list, above its header. */
  children?: ReactNode;
}

/** The header scrolls with the rows, so that large text never leaves them without room. */
export function NearbyList({
  pack,
  isFullHeight,
  areBannersCovered = false,
  isCollapsed = false,
  minAdviceHeight,
  onAdviceHeightChange,
  onNotesHeightChange,
  children,
  ...listProps
}: NearbyListProps): ReactElement {
  const tabBarHeight = useBottomTabBarHeight();
  const view = useStoreSelector(selectSheetView);
  const { items, isBeyondRadius } = useSheetItems(pack);
  const [isScrolled, handleScroll] = useIsScrolled();
  const nowMs = useCurrentTime();
  const alerts = useLocalAlerts(nowMs);
  const pinnedPlace = view.kind === 'nearby' ? findPinnedPlace(alerts) : null;
  const advice = useEvacuationAdvice(alerts, pinnedPlace, nowMs);

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FacilityList
        {...listProps}
        onScroll={handleScroll}
        items={items}
        bottomInset={tabBarHeight}
        ListHeaderComponent={
          <View style={items.length === 0 && styles.headerAboveMessage}>
            {children}
            {!isCollapsed && (
              <PinnedEvacuationAdvice
                advice={advice}
                coveredAlerts={areBannersCovered ? alerts : []}
                isFullHeight={isFullHeight}
                minHeight={isFullHeight ? minAdviceHeight : undefined}
                onCardHeightChange={onAdviceHeightChange}
              />
            )}
            <NearbyTitle />
            {view.kind === 'nearby' && (
              <FilterChips facilities={pack.facilityIndex.facilities} isStacked={isFullHeight} />
            )}
            <ListNotes
              hasPinnedAdvice={advice !== null}
              isBeyondRadius={isBeyondRadius}
              onHeightChange={onNotesHeightChange}
            />
          </View>
        }
        ListEmptyComponent={EmptyListMessage}
        ListFooterComponent={view.kind === 'nearby' ? WeatherStrip : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headerAboveMessage: { marginBottom: spacing.sm },
});
