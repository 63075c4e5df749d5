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
    <View style={styles.row}>
      <View style={styles.list}>
        {visibleAlerts.map((alert) => (
          <NoticeBanner key={alert.notice.id} {...alert} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <BannerToggle hiddenCount={hiddenCount} isExpanded={isExpanded} onPress={onToggle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  list: { flex: 1, gap: 1 },
});
