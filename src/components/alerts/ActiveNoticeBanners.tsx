import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalAlert } from '@/types/alerts';

import { BannerToggle } from './BannerToggle';
import { NoticeBanner } from './NoticeBanner';

interface ActiveNoticeBannersProps {
  /** Most urgent first. */
  alerts: LocalAlert[];
  /** The alerts beyond this count are behind a toggle that counts them. */
  collapsedCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ActiveNoticeBanners({
  alerts,
  collapsedCount,
  isExpanded,
  onToggle,
}: ActiveNoticeBannersProps): ReactElement {
  const hiddenCount = alerts.length - collapsedCount;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, collapsedCount);

  return (
    <View style={styles.list}>
      {visibleAlerts.map((alert, index) => (
        <View key={alert.notice.id} style={styles.row}>
          <NoticeBanner {...alert} style={styles.banner} />
          {hiddenCount > 0 && index === collapsedCount - 1 && (
            <BannerToggle hiddenCount={hiddenCount} isExpanded={isExpanded} onPress={onToggle} />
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
