import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ComponentProps,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { FacilityListItem } from '@/domain/facilities/facilityList';
import type { SheetPosition } from '@/domain/map/sheetLayout';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStoreSelector } from '@/redux/hooks';
import {
  selectCameraRequestId,
  selectIsCameraOnArea,
  selectSheetView,
} from '@/redux/slices/mapSlice';
import type { DataPack } from '@/types/dataPack';

import { NearbyList } from './NearbyList';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

const SNAP_INDEXES: Record<SheetPosition, number> = { collapsed: 0, half: 1, expanded: 2 };

interface NearbySheetProps extends Pick<
  ComponentProps<typeof NearbyList>,
  'minAdviceHeight' | 'onAdviceHeightChange' | 'onNotesHeightChange'
> {
  pack: DataPack;
  /** The sheet opens here, and returns here whenever this changes. */
  defaultPosition: SheetPosition;
  collapsedHeight: number;
  halfHeight: number;
  expandedHeight: number;
  /** Receives the distance from the top of the screen to the sheet. */
  animatedTop: SharedValue<number>;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

export function NearbySheet({
  pack,
  defaultPosition,
  collapsedHeight,
  halfHeight,
  expandedHeight,
  animatedTop,
  onCollapsedChange,
  ...listProps
}: NearbySheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<FlashListRef<FacilityListItem>>(null);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  // BottomSheet writes a changed `index` to a shared value while rendering, so it stays constant.
  const [initialIndex] = useState(SNAP_INDEXES[defaultPosition]);
  const [reportedIndex, setReportedIndex] = useState<number | null>(null);
  const isLaidOut = reportedIndex !== null;
  const snapIndex = reportedIndex ?? initialIndex;
  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const sheetView = useStoreSelector(selectSheetView);
  const cameraRequestId = useStoreSelector(selectCameraRequestId);
  const isCameraOnArea = useStoreSelector(selectIsCameraOnArea);
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, expandedHeight, halfHeight],
  );

  // `onChange` is not called when the window is resized during a snap.
  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index) => {
      if (index >= 0 && Number.isInteger(index)) scheduleOnRN(setReportedIndex, index);
    },
  );
  useEffect(() => {
    onCollapsedChange(snapIndex === SNAP_INDEXES.collapsed);
    // A lowered sheet does not scroll, so it must show the nearest rows.
    if (snapIndex !== SNAP_INDEXES.expanded) listRef.current?.scrollToTop();
  }, [onCollapsedChange, snapIndex]);

  const requestedPosition = useRef(defaultPosition);
  const snapTo = useCallback((position: SheetPosition) => {
    requestedPosition.current = position;
    sheetRef.current?.snapToIndex(SNAP_INDEXES[position]);
  }, []);
  const snapToHalf = useCallback(() => snapTo('half'), [snapTo]);
  // A snap requested while `snapPoints` change ends at an old point, which is reported as closed.
  const repeatSnap = useCallback(() => snapTo(requestedPosition.current), [snapTo]);
  const revealMap = useEffectEvent(() => snapTo(isCameraOnArea ? 'collapsed' : 'half'));
  const revealList = useEffectEvent(() => {
    if (!isExpanded) snapToHalf();
  });
  useEffect(() => revealList(), [sheetView]);
  useEffect(() => revealMap(), [cameraRequestId]);
  // Last, so that it overrides the two effects above. BottomSheet ignores a snap before its layout.
  useEffect(() => {
    if (isLaidOut) snapTo(defaultPosition);
  }, [isLaidOut, defaultPosition, snapTo]);
  useHardwareBack(isExpanded, snapToHalf);

  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpanded={isExpanded}
        onPress={() => snapTo(isExpanded ? 'half' : 'expanded')}
      />
    ),
    [isExpanded, snapTo],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={initialIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedIndex={animatedIndex}
      animatedPosition={animatedTop}
      onClose={repeatSnap}
      // By default the whole sheet is one accessible element with an English name.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}>
      <NearbyList
        {...listProps}
        ref={listRef}
        pack={pack}
        isFullHeight={isExpanded}
        areBannersCovered={isExpanded}
        isCollapsed={snapIndex === SNAP_INDEXES.collapsed}
        renderScrollComponent={renderScrollComponent}
      />
    </BottomSheet>
  );
}
