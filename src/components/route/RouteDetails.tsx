import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { RouteOption, WalkingRouteState } from '@/hooks/guidance/useWalkingRoute';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { HazardSegment } from '@/types/api';

import { RouteExposure } from './RouteExposure';
import { RouteFailureCallout } from './RouteFailureCallout';
import { RouteOptions } from './RouteOptions';
import { RouteSummary } from './RouteSummary';

interface RouteDetailsProps {
  state: WalkingRouteState;
  hazardSegments: HazardSegment[];
  hasUncheckedPart: boolean;
  isCheckingZones: boolean;
  requestedOption: RouteOption;
  onSelectOption: (option: RouteOption) => void;
}

export function RouteDetails({
  state,
  hazardSegments,
  hasUncheckedPart,
  isCheckingZones,
  requestedOption,
  onSelectOption,
}: RouteDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { route, remainingM, isLoading, failure } = state;
  // After a failure, no chip may claim that the line on the map avoids a hazard when it does not.
  const selectedOption = failure ? route?.option : requestedOption;
  const options = selectedOption && (
    <RouteOptions selectedOption={selectedOption} onSelect={onSelectOption} />
  );

  return (
    <>
      <RouteSummary route={route} remainingM={remainingM} isLoading={isLoading} />
      {!isShortWindow && options}
      {isLoading && !failure ? (
        <Callout tone="info" icon="search" message={t('guidance.route.loading')} />
      ) : (
        <>
          <RouteFailureCallout state={state} />
          <RouteExposure segments={hazardSegments} />
          {isCheckingZones && (
            <Callout tone="info" icon="search" message={t('guidance.route.checkingZones')} />
          )}
          {hasUncheckedPart && (
            <Callout tone="neutral" message={t('guidance.route.uncheckedPart')} />
          )}
          {route && hazardSegments.length === 0 && (
            <Callout tone="neutral" message={t('guidance.route.actualConditions')} />
          )}
        </>
      )}
      {/* In a short window the panel may scroll, so the warnings precede the options. */}
      {isShortWindow && options}
    </>
  );
}
