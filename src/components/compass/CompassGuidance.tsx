import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalConditions } from '@/components/guidance/ArrivalConditions';
import { Callout } from '@/components/ui/Callout';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import { computeCompassCourse } from '@/domain/guidance/compassCourse';
import { listGuidanceWarnings } from '@/domain/guidance/warnings';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useCompassPointer } from '@/hooks/guidance/useCompassPointer';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { composeCompassCue } from '@/i18n/guidanceFormat';
import { spacing } from '@/theme';
import type { Coordinate, Facility } from '@/types/api';
import type { PositionFix } from '@/types/device';

import { CompassDial } from './CompassDial';
import { CompassReadout } from './CompassReadout';
import { CompassWarnings } from './CompassWarnings';

interface CompassGuidanceProps {
  facility: Facility;
  fix: PositionFix;
  positionStatus: PositionStatus;
  declinationDeg: number;
  routePath?: Coordinate[];
}

export function CompassGuidance({
  facility,
  fix,
  positionStatus,
  declinationDeg,
  routePath,
}: CompassGuidanceProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const targetWarning = useTargetWarning(facility);
  const course = computeCompassCourse({
    fix,
    positionStatus,
    target: facility,
    routePath,
  });
  const { animatedHeadingDeg, animatedBearingDeg, direction, sensorWarning } = useCompassPointer(
    course,
    declinationDeg,
  );
  const warnings = listGuidanceWarnings(fix, positionStatus, sensorWarning);
  const hasArrived = course.mode === 'arrived';
  const isOffRoute = course.mode === 'offRoute';
  const warningCount = [...warnings, isOffRoute, targetWarning].filter(Boolean).length;
  // Several warnings would push a readout under the dial out of view. Large text needs the width.
  const isRowLayout = isShortWindow && !isLargeText && !hasArrived && warningCount > 1;
  useAnnouncements(
    composeCompassCue(t, language, { facility, course, direction, warnings, targetWarning }),
  );

  return (
    <CompassWarnings warnings={warnings} fix={fix}>
      {isOffRoute && <Callout tone="caution" message={t('guidance.compass.offRoute')} />}
      <View style={isRowLayout ? styles.row : styles.column}>
        <CompassDial
          headingDeg={animatedHeadingDeg}
          bearingDeg={animatedBearingDeg}
          hasArrived={hasArrived}
        />
        <View style={isRowLayout && styles.readoutCell}>
          <CompassReadout
            course={course}
            direction={direction}
            accuracyM={fix.accuracyM}
            isCompact={isLargeText || (isShortWindow && warningCount > 0)}
            isNarrow={isLargeText || isRowLayout}
          />
        </View>
      </View>
      {hasArrived && <ArrivalConditions facility={facility} />}
    </CompassWarnings>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  readoutCell: { width: '50%', justifyContent: 'center' },
});
