import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TargetCard } from '@/components/guidance/TargetCard';
import { isLongTargetName } from '@/components/guidance/targetName';
import { BackButton } from '@/components/layout/BackButton';
import { FadingScrollView } from '@/components/layout/FadingScrollView';
import { CityMap } from '@/components/map/CityMap';
import { StatusBarScrim } from '@/components/map/StatusBarScrim';
import type { GuidanceLine } from '@/domain/guidance/straightLine';
import { computeBounds, STREET_ZOOM } from '@/domain/map/camera';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { radius, SCREEN_INSET, spacing } from '@/theme';
import type { Coordinate, Facility } from '@/types/api';

import { createRoutePolylines } from './routePolylines';

interface RouteLayoutProps {
  facility: Facility;
  /** The map is fitted to it. Without one, the map is centred on the facility. */
  line?: GuidanceLine;
  isStraightLine?: boolean;
  /** Kept in view together with the line. */
  offRoutePosition?: Coordinate;
  footer: ReactNode;
  children: ReactNode;
}

/** The map, with the target above it and a scrolling panel below. */
export function RouteLayout({
  facility,
  line,
  isStraightLine = false,
  offRoutePosition,
  footer,
  children,
}: RouteLayoutProps): ReactElement {
  const { colors, shadows } = useTheme();
  const safeArea = useSafeAreaInsets();
  // In a short window, a floating card with a long name would cover the map.
  const isNameInPanel = useIsShortWindow() && isLongTargetName(facility.name);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const camera = useMemo(() => {
    if (!line) return { center: facility, zoom: STREET_ZOOM };
    return {
      bounds: computeBounds(offRoutePosition ? [...line.path, offRoutePosition] : line.path),
    };
  }, [facility, line, offRoutePosition]);
  const polylines = useMemo(
    () => line && createRoutePolylines(line, isStraightLine),
    [isStraightLine, line],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <CityMap
        camera={camera}
        // Only a new route undoes the user's panning; walking does not.
        cameraKey={isStraightLine ? facility : line}
        insets={{ top: headerHeight, bottom: panelHeight }}
        targetFacility={facility}
        polylines={polylines}
      />
      <StatusBarScrim />
      <View
        style={[styles.header, { paddingTop: safeArea.top + spacing.xs }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        <BackButton isFloating />
        {!isNameInPanel && (
          <TargetCard
            facility={facility}
            isCompact
            style={[styles.target, { boxShadow: shadows.floating }]}
          />
        )}
      </View>
      <View
        testID="route-panel"
        style={[styles.panel, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
        <FadingScrollView fadeColor={colors.surface} gap={spacing.xs}>
          {isNameInPanel && <TargetCard facility={facility} isCompact style={styles.panelTarget} />}
          {children}
        </FadingScrollView>
        <View style={[styles.footer, { paddingBottom: Math.max(safeArea.bottom, spacing.sm) }]}>
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  target: { flex: 1 },
  panelTarget: { paddingHorizontal: 0, paddingVertical: 0, marginBottom: -spacing.xxs },
  panel: {
    maxHeight: '66%',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  footer: { paddingHorizontal: SCREEN_INSET },
});
