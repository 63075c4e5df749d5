import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Pill } from '@/components/ui/Pill';
import { assignLabelRows } from '@/domain/guidance/arLabels';
import type { ArSite } from '@/domain/guidance/arSites';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useViewSize } from '@/hooks/useViewSize';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';

import { ArLabel } from './ArLabel';
import { ArLabelRow, STEM_HEIGHT } from './ArLabelRow';

const LABEL_TEXT_HEIGHT = textSizes.body.lineHeight + textSizes.caption.lineHeight;

interface ArLabelFieldProps {
  /** The sites in view, nearest first. */
  sites: ArSite[];
  headingDeg: SharedValue<number>;
  targetId?: string;
}

/** Takes the free height of the screen, and shows as many labels as it has rows for. */
export function ArLabelField({ sites, headingDeg, targetId }: ArLabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [fieldSize, handleLayout] = useViewSize();
  const labelHeight = Math.max(MIN_TOUCH_SIZE, LABEL_TEXT_HEIGHT * fontScale + spacing.xs);
  // Large labels are nearly as wide as the screen, so the camera's view shows only between rows.
  const rowGap = isLargeText ? labelHeight : 0;
  const rowInterval = labelHeight + STEM_HEIGHT + rowGap;
  const pillHeight = textSizes.label.lineHeight * fontScale + spacing.xs;
  const usableHeight = fieldSize.height - pillHeight;

  // The target's name wraps. Its extra lines move the rows above it up.
  const [targetLabelHeight, setTargetLabelHeight] = useState(0);
  const isTargetInView = sites.some(({ facility }) => facility.id === targetId);
  const extraHeight = isTargetInView ? Math.max(0, targetLabelHeight - labelHeight) : 0;
  const maxExtraHeight = Math.max(0, usableHeight - labelHeight - STEM_HEIGHT);
  const maxTargetLineCount =
    1 + Math.floor(maxExtraHeight / (textSizes.body.lineHeight * fontScale));

  const rowCount = Math.floor((usableHeight - extraHeight + rowGap) / rowInterval);
  const labels = assignLabelRows(sites, Math.max(1, rowCount), targetId);
  const targetIndex = labels.findIndex(({ facility }) => facility.id === targetId);
  const omittedCount = sites.length - labels.length;

  return (
    <View style={styles.field} onLayout={handleLayout}>
      {omittedCount > 0 && (
        <Pill label={t('guidance.ar.hints.moreFacilities', { facilityCount: omittedCount })} />
      )}
      {labels.map(({ rowIndex, ...site }, index) => {
        const isTarget = index === targetIndex;
        return (
          <ArLabelRow
            key={site.facility.id}
            headingDeg={headingDeg}
            bearingDeg={site.bearingDeg}
            rowOffset={rowIndex * rowInterval + (index > targetIndex ? extraHeight : 0)}
            rowWidth={fieldSize.width}
            minLabelHeight={labelHeight}
            onLabelHeightChange={isTarget ? setTargetLabelHeight : undefined}>
            <ArLabel
              site={site}
              isTarget={isTarget}
              maxNameLineCount={isTarget ? maxTargetLineCount : 1}
            />
          </ArLabelRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignItems: 'center', overflow: 'hidden' },
});
