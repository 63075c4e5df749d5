import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { useOpenStatusLabels } from '@/hooks/facilityStatuses/useOpenStatusLabels';
import { spacing, type Tone } from '@/theme';
import type { Facility, OpenStatus } from '@/types/api';

const STATUS_TONES: Record<OpenStatus, Tone> = {
  unknown: 'neutral',
  open: 'success',
  closed: 'danger',
  full: 'caution',
};

interface OpenStatusPillProps {
  facility: Facility;
  /** Adds the time at which the city reported the status. */
  hasTime?: boolean;
}

export function OpenStatusPill({
  facility,
  hasTime = false,
}: OpenStatusPillProps): ReactElement | null {
  const labels = useOpenStatusLabels(facility);
  if (labels === null) return null;

  return (
    <View style={styles.status}>
      <Pill label={labels.statusLabel} tone={STATUS_TONES[labels.openStatus]} />
      {hasTime && labels.timeLabel !== null && (
        <Typography variant="caption" color="textSecondary">
          {labels.timeLabel}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
