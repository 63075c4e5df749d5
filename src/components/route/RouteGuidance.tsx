import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetWarning } from '@/components/alerts/TargetWarning';
import { GuidanceNotes } from '@/components/guidance/GuidanceNotes';
import { Button } from '@/components/ui/Button';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import { hasArrivedAt } from '@/domain/guidance/arrival';
import { hasCoverageGap } from '@/domain/guidance/routeExposure';
import { listSegmentsAhead } from '@/domain/guidance/routeProgress';
import { listGuidanceWarnings } from '@/domain/guidance/warnings';
import { useRouteAnnouncement } from '@/hooks/guidance/useRouteAnnouncement';
import { useStraightLine } from '@/hooks/guidance/useStraightLine';
import { type RouteOption, useWalkingRoute } from '@/hooks/guidance/useWalkingRoute';
import { useWarningNotes } from '@/hooks/guidance/useWarningNotes';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import type { Facility } from '@/types/api';
import type { DataPack } from '@/types/dataPack';
import type { PositionFix } from '@/types/device';

import { RouteArrival } from './RouteArrival';
import { RouteDetails } from './RouteDetails';
import { RouteLayout } from './RouteLayout';
import { listRouteNotes } from './routeNotes';

interface RouteGuidanceProps {
  facility: Facility;
  fix: PositionFix;
  positionStatus: PositionStatus;
  pack: DataPack;
  initialOption: RouteOption;
}

export function RouteGuidance({
  facility,
  fix,
  positionStatus,
  pack: { hazardReader, manifest },
  initialOption,
}: RouteGuidanceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMapTab } = useMapNavigation();
  const [option, setOption] = useState(initialOption);
  const state = useWalkingRoute(fix, facility, option);
  const { route, failure } = state;
  const straightLine = useStraightLine(fix, facility, hazardReader, !route && failure !== null);
  const routeHasGap = useMemo(
    () => route && hasCoverageGap(manifest, route.path),
    [manifest, route],
  );
  // The Compass keeps the path that it is given, which must not be the one just deselected.
  const isChangingOption = state.isLoading && route !== null && route.option !== option;
  const hasArrived = hasArrivedAt(facility, fix, positionStatus);
  const positionNotes = useWarningNotes(listGuidanceWarnings(fix, positionStatus), fix);
  useRouteAnnouncement(state, hasArrived);

  function openCompass(): void {
    navigation.navigate('Compass', { facilityId: facility.id, routePath: route?.path });
  }

  return (
    <RouteLayout
      facility={facility}
      line={route ?? straightLine}
      isStraightLine={route === null}
      offRoutePosition={state.isOffRoute ? fix : undefined}
      footer={
        hasArrived ? (
          <Button label={t('guidance.route.finish')} onPress={openMapTab} />
        ) : (
          <Button
            icon="compass-outline"
            label={t('guidance.openCompass')}
            isDisabled={isChangingOption}
            onPress={openCompass}
          />
        )
      }>
      <TargetWarning facility={facility} />
      {hasArrived ? (
        <>
          <RouteArrival facility={facility} />
          <GuidanceNotes notes={positionNotes} />
        </>
      ) : (
        <RouteDetails
          state={state}
          notes={listRouteNotes(t, {
            state,
            hazardSegments: route ? listSegmentsAhead(route, fix) : straightLine.hazardSegments,
            hasUncheckedPart: routeHasGap ?? straightLine.hasUncheckedPart,
            isCheckingZones: route === null && !straightLine.isTraced,
            positionNotes,
          })}
          requestedOption={option}
          onSelectOption={setOption}
        />
      )}
    </RouteLayout>
  );
}
