import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { BannerToggle } from './BannerToggle';
import { NoticeBanner } from './NoticeBanner';

/** Below this window height at 100% text, a second banner would leave no map above the sheet. */
const MIN_HEIGHT_FOR_TWO_BANNERS = 700;

/** Most urgent first. Those that would cover the map are behind a toggle that counts them. */
export function ActiveNoticeBanners(): ReactElement | null {
  const alerts = useLocalAlerts(useCurrentTime());
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) return null;

  const collapsedCount = height / fontScale >= MIN_HEIGHT_FOR_TWO_BANNERS ? 2 : 1;
  const hiddenCount = alerts.length - collapsedCount;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, collapsedCount);

  return (
    <View style={styles.list}>
      {visibleAlerts.map((alert, index) => (
        <View key={alert.notice.id} style={styles.row}>
          <NoticeBanner {...alert} style={styles.banner} />
          {hiddenCount > 0 && index === collapsedCount - 1 && (
            <BannerToggle
              hiddenCount={hiddenCount}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 1 },
  row: { flexDirection: 'row' },
  banner: { flex: 1 },
});
