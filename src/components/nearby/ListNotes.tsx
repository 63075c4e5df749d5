import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LostNoticeCallout } from '@/components/common/LostNoticeCallout';
import { UserDataFaultCallout } from '@/components/common/UserDataFaultCallout';
import { spacing } from '@/theme';

import { ListNote } from './ListNote';
import { OriginNote } from './OriginNote';

interface ListNotesProps {
  /** Pinned advice has the lost-notice callout above its card, so the notes omit it. */
  hasPinnedAdvice: boolean;
  isBeyondRadius?: boolean;
  onHeightChange?: (height: number) => void;
}

/** The faults and notes between the chips and the first row. */
export function ListNotes({
  hasPinnedAdvice,
  isBeyondRadius,
  onHeightChange,
}: ListNotesProps): ReactElement {
  const { t } = useTranslation();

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
