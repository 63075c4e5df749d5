import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Pill } from '@/components/ui/Pill';
import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { assignLabelRows } from '@/domain/guidance/arLabels';
import { useViewSize } from '@/hooks/map/useViewSize';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';

import { ArLabel } from './ArLabel';
import { ArLabelRow, STEM_HEIGHT } from './ArLabelRow';

const BASE_LABEL_WIDTH = 216;
const LABEL_TEXT_HEIGHT = textSizes.body.lineHeight + textSizes.caption.lineHeight;

interface ArLabelFieldProps {
  /** The facilities in view, nearest first. */
  facilities: MeasuredFacility[];
  headingDeg: SharedValue<number>;
  targetId?: string;
}

/** Takes the free height of the screen, and shows as many labels as it has rows for. */
export function ArLabelField({
  facilities,
  headingDeg,
  targetId,
}: ArLabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [fieldSize, handleLayout] = useViewSize();
  const labelSize = {
    width: Math.min(fieldSize.width, BASE_LABEL_WIDTH * Math.max(1, fontScale)),
    height: Math.max(MIN_TOUCH_SIZE, LABEL_TEXT_HEIGHT * fontScale + spacing.xs),
  };
  const pillHeight = textSizes.label.lineHeight * fontScale + spacing.xs;
  const rowCount = Math.floor((fieldSize.height - pillHeight) / (labelSize.height + STEM_HEIGHT));
  const labels = assignLabelRows(facilities, Math.max(1, rowCount), targetId);
  const omittedCount = facilities.length - labels.length;

  return (
    <View style={styles.field} onLayout={handleLayout}>
      {omittedCount > 0 && (
        <Pill label={t('guidance.ar.hints.moreFacilities', { facilityCount: omittedCount })} />
      )}
      {labels.map(({ facility, distanceM, bearingDeg, rowIndex }) => (
        <ArLabelRow
          key={facility.id}
          headingDeg={headingDeg}
          bearingDeg={bearingDeg}
          rowIndex={rowIndex}
          rowWidth={fieldSize.width}
          labelSize={labelSize}>
          <ArLabel facility={facility} distanceM={distanceM} isTarget={facility.id === targetId} />
        </ArLabelRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignItems: 'center', overflow: 'hidden' },
});
