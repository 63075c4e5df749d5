import type { ReactElement } from 'react';

import type { GuidanceNote } from '@/components/guidance/GuidanceNoteRow';
import { GuidanceNotes } from '@/components/guidance/GuidanceNotes';
import type { RouteOption, WalkingRouteState } from '@/hooks/guidance/useWalkingRoute';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { RouteOptions } from './RouteOptions';
import { RouteSummary } from './RouteSummary';

interface RouteDetailsProps {
  state: WalkingRouteState;
  notes: GuidanceNote[];
  requestedOption: RouteOption;
  onSelectOption: (option: RouteOption) => void;
}

export function RouteDetails({
  state: { route, remainingM, isLoading, failure },
  notes,
  requestedOption,
  onSelectOption,
}: RouteDetailsProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  // After a failure, no option may claim that the line on the map avoids a hazard when it does not.
  const selectedOption = failure ? route?.option : requestedOption;
  const options = selectedOption && (
    <RouteOptions selectedOption={selectedOption} onSelect={onSelectOption} />
  );

  return (
    <>
      <RouteSummary route={route} remainingM={remainingM} isLoading={isLoading} />
      {!isShortWindow && options}
      <GuidanceNotes notes={notes} />
      {/* In a short window the panel may scroll, so the warnings precede the options. */}
      {isShortWindow && options}
    </>
  );
}
