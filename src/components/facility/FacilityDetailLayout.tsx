import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionFooter } from '@/components/layout/ActionFooter';
import { BackButton } from '@/components/layout/BackButton';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { CityMap } from '@/components/map/CityMap';
import { StatusBarScrim } from '@/components/map/StatusBarScrim';
import { Typography } from '@/components/ui/Typography';
import { SCROLL_EVENT_INTERVAL_MS } from '@/constants/scroll';
import { STREET_ZOOM } from '@/domain/map/camera';
import { useTheme } from '@/hooks/useTheme';
import { useViewSize } from '@/hooks/useViewSize';
import { MIN_TOUCH_SIZE, radius, SCREEN_INSET, spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { FavouriteButton } from './FavouriteButton';

const MAP_HEIGHT_RATIO = 0.2;
const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;

interface FacilityDetailLayoutProps {
  facility: Facility;
  /** Holds the name. Once it has scrolled away, the toolbar shows the name. */
  heading: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A map of `facility` above the content. Once its pin has scrolled away, the toolbar is opaque. */
export function FacilityDetailLayout({
  facility,
  heading,
  footer,
  children,
}: FacilityDetailLayoutProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { top } = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const camera = useMemo(() => ({ center: facility, zoom: STREET_ZOOM }), [facility]);
  const [isMapVisible, setIsMapVisible] = useState(true);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  const [headingSize, handleHeadingLayout] = useViewSize();

  return (
    <ScreenContainer>
      <View
        style={[
          styles.toolbar,
          { paddingTop: top + spacing.xs },
          !isMapVisible && { backgroundColor: colors.surface, boxShadow: shadows.card },
        ]}>
        {isMapVisible && <StatusBarScrim />}
        <BackButton isFloating={isMapVisible} />
        {!isHeadingVisible && (
          <Typography aria-hidden variant="subheading" language="ja" numberOfLines={1}>
            {facility.name}
          </Typography>
        )}
        <FavouriteButton facility={facility} isFloating={isMapVisible} />
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => {
          const offset = nativeEvent.contentOffset.y;
          setIsMapVisible(offset < mapHeight / 2);
          setIsHeadingVisible(offset + TOOLBAR_HEIGHT < mapHeight + headingSize.height);
        }}>
        <View style={{ height: top + mapHeight + radius.sheet }}>
          <CityMap
            camera={camera}
            insets={{ top, bottom: radius.sheet }}
            targetFacility={facility}
            isInteractive={false}
          />
        </View>
        <View style={[styles.content, { backgroundColor: colors.background }]}>
          <View testID="facility-heading" style={styles.heading} onLayout={handleHeadingLayout}>
            {heading}
          </View>
          {children}
        </View>
      </ScrollView>
      <ActionFooter>{footer}</ActionFooter>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { gap: spacing.sm },
  content: {
    gap: spacing.sm,
    marginTop: -radius.sheet,
    padding: SCREEN_INSET,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
