import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalConditions } from '@/components/guidance/ArrivalConditions';
import { GuidanceNotes } from '@/components/guidance/GuidanceNotes';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import { computeCompassCourse } from '@/domain/guidance/compassCourse';
import { listGuidanceWarnings } from '@/domain/guidance/warnings';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useCompassPointer } from '@/hooks/guidance/useCompassPointer';
import { useWarningNotes } from '@/hooks/guidance/useWarningNotes';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { composeCompassCue } from '@/i18n/guidanceFormat';
import { spacing } from '@/theme';
import type { Coordinate, Facility } from '@/types/api';
import type { PositionFix } from '@/types/device';

import { CompassDial } from './CompassDial';
import { CompassDistance } from './CompassDistance';
import { CompassReadout } from './CompassReadout';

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
  const warningNotes = useWarningNotes(warnings, fix);
  const offRouteNote = {
    icon: 'warning',
    isWarning: true,
    title: t('guidance.compass.offRoute.title'),
    message: t('guidance.compass.offRoute.message'),
  } as const;
  const notes = course.mode === 'offRoute' ? [offRouteNote, ...warningNotes] : warningNotes;
  const warningCount = notes.length + (targetWarning === null ? 0 : 1);
  // Several warnings would push a distance under the dial out of view.
  const isRowLayout = isShortWindow && warningCount > 1;
  useAnnouncements(
    composeCompassCue(t, language, { facility, course, direction, warnings, targetWarning }),
  );

  return (
    <>
      <GuidanceNotes notes={notes} />
      <View style={styles.pointer}>
        <View style={[styles.pointer, isRowLayout && styles.row]}>
          <CompassDial
            headingDeg={animatedHeadingDeg}
            bearingDeg={animatedBearingDeg}
            hasArrived={hasArrived}
          />
          {!hasArrived && (
            <CompassDistance
              distanceM={course.distanceM}
              isCompact={isLargeText || (isShortWindow && warningCount > 0)}
            />
          )}
        </View>
        <CompassReadout course={course} direction={direction} accuracyM={fix.accuracyM} />
      </View>
      {hasArrived && <ArrivalConditions facility={facility} />}
    </>
  );
}

const styles = StyleSheet.create({
  pointer: { flexGrow: 1, gap: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.md, paddingRight: spacing.xs },
});
