import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActiveNoticeBanners } from '@/components/alerts/ActiveNoticeBanners';
import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme';

import { HighlightedAreaRow } from './HighlightedAreaRow';
import { OriginHazardBanner } from './OriginHazardBanner';

interface MapBannerCardProps {
  /** Many active orders, or large text, scroll within this height. */
  maxHeight?: number;
}

export function MapBannerCard({ maxHeight }: MapBannerCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.floating }]}>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar style={{ maxHeight }}>
        <ActiveNoticeBanners />
        <OriginHazardBanner />
        <HighlightedAreaRow />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
