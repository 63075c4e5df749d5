import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LostNoticeCallout } from '@/components/common/LostNoticeCallout';
import { UserDataFaultCallout } from '@/components/common/UserDataFaultCallout';
import { findPinnedPlace } from '@/domain/alerts/localAlerts';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStoreSelector } from '@/redux/hooks';
import { selectSheetView } from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';

import { ListNote } from './ListNote';
import { OriginNote } from './OriginNote';

interface ListNotesProps {
  isBeyondRadius?: boolean;
  onHeightChange?: (height: number) => void;
}

/** The faults and notes between the chips and the first row. */
export function ListNotes({ isBeyondRadius, onHeightChange }: ListNotesProps): ReactElement {
  const { t } = useTranslation();
  const view = useStoreSelector(selectSheetView);
  const alerts = useLocalAlerts(useCurrentTime());
  // Pinned advice has the lost-notice callout above its card.
  const hasPinnedAdvice = view.kind === 'nearby' && findPinnedPlace(alerts) !== null;

  return (
    <View
      style={styles.notes}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}>
      {!hasPinnedAdvice && <LostNoticeCallout />}
      <UserDataFaultCallout />
      <OriginNote />
      {isBeyondRadius && (
        <ListNote tone="caution" icon="warning" message={t('map.nearby.noneWithinRadius')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xxs },
});
