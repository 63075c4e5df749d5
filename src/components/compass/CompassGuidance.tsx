import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrivalConditions } from '@/components/guidance/ArrivalConditions';
import { Callout } from '@/components/ui/Callout';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import { computeCompassCourse } from '@/domain/guidance/compassCourse';
import { listGuidanceWarnings } from '@/domain/guidance/warnings';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useCompassPointer } from '@/hooks/guidance/useCompassPointer';
import { useLanguage } from '@/hooks/useLanguage';
import { composeCompassCue } from '@/i18n/guidanceFormat';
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
  const hasWarning = warnings.length > 0 || isOffRoute || targetWarning !== null;
  useAnnouncements(
    composeCompassCue(t, language, { facility, course, direction, warnings, targetWarning }),
  );

  return (
    <CompassWarnings warnings={warnings} fix={fix}>
      {isOffRoute && <Callout tone="caution" message={t('guidance.compass.offRoute')} />}
      <CompassDial
        headingDeg={animatedHeadingDeg}
        bearingDeg={animatedBearingDeg}
        hasArrived={hasArrived}
      />
      <CompassReadout
        course={course}
        direction={direction}
        accuracyM={fix.accuracyM}
        hasWarning={hasWarning}
      />
      {hasArrived && <ArrivalConditions facility={facility} />}
    </CompassWarnings>
  );
}
