import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SCROLL_EVENT_INTERVAL_MS } from '@/constants/scroll';
import { useViewSize } from '@/hooks/useViewSize';
import { SCREEN_INSET, spacing } from '@/theme';

const VERTICAL_PADDING = spacing.xxs;
const FADE_LOCATIONS = [0, 0.6] as const;

interface FadingScrollViewProps {
  /** The colour behind the bottom edge, as #RRGGBB. */
  fadeColor: string;
  gap: number;
  /** Takes the free height of the parent, instead of the height of the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** While more content lies below, it fades out and ends at a chevron and a divider. */
export function FadingScrollView({
  fadeColor,
  gap,
  isFullHeight = false,
  children,
}: FadingScrollViewProps): ReactElement {
  const [viewSize, handleLayout] = useViewSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const flexGrow = isFullHeight ? 1 : 0;
  const hasContentBelow = contentHeight - scrollOffset - viewSize.height > VERTICAL_PADDING;

  return (
    <View style={[styles.container, { flexGrow }]} onLayout={handleLayout}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={{ flexGrow }}
        contentContainerStyle={[styles.content, { flexGrow, gap }]}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}>
        {children}
      </ScrollView>
      {hasContentBelow && (
        <View testID="scroll-fade" style={styles.edge}>
          <LinearGradient
            colors={[`${fadeColor}00`, fadeColor]}
            locations={FADE_LOCATIONS}
            style={styles.fade}>
            <Icon name="chevron-down" size={16} color="textSecondary" />
          </LinearGradient>
          <Divider />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, marginBottom: spacing.xs },
  content: { paddingHorizontal: SCREEN_INSET, paddingVertical: VERTICAL_PADDING },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  fade: { height: spacing.xl, alignItems: 'center', justifyContent: 'flex-end' },
});
