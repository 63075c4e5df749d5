import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { BannerToggle } from './BannerToggle';
import { NoticeBanner } from './NoticeBanner';

/** Most urgent first. Those that would cover the map are behind a toggle that counts them. */
export function ActiveNoticeBanners(): ReactElement | null {
  const alerts = useLocalAlerts(useCurrentTime());
  const isShortWindow = useIsShortWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) return null;

  const collapsedCount = isShortWindow ? 1 : 2;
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
