import { useEffect, useEffectEvent, useState } from 'react';

import { computeDistanceM } from '@/domain/geo/geodesy';
import { computeRouteProgress, OFF_ROUTE_DISTANCE_M } from '@/domain/guidance/routeProgress';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { hasHttpStatus } from '@/services/api/errors';
import type { AvoidableHazardType, Coordinate, WalkingRoute } from '@/types/api';
import type { PositionFix } from '@/types/device';

import { useIsScreenActive } from './useIsScreenActive';

export type RouteOption = 'shortest' | AvoidableHazardType;
export type RouteFailure = 'offline' | 'notFound' | 'requestFailed';

interface RouteAttempt {
  from: Coordinate;
  option: RouteOption;
  failure: RouteFailure | null;
}

interface LoadedRoute extends WalkingRoute {
  option: RouteOption;
}

export interface WalkingRouteState {
  /** The last route received. It stays when a later request fails or cannot be sent. */
  route: LoadedRoute | null;
  /** Along `route`, or in a straight line without one. */
  remainingM: number;
  isOffRoute: boolean;
  isLoading: boolean;
  /** Why there is no route for the requested option from the user's position. */
  failure: RouteFailure | null;
  retryRequest: () => void;
}

/** The only sender of exact coordinates. It sends them only while its screen is active. */
export function useWalkingRoute(
  fix: PositionFix,
  target: Coordinate,
  option: RouteOption,
): WalkingRouteState {
  const { content } = useServices();
  const isActive = useIsScreenActive();
  const isOnline = useStoreSelector(selectIsOnline);
  const [route, setRoute] = useState<LoadedRoute | null>(null);
  const [lastAttempt, setLastAttempt] = useState<RouteAttempt | null>(null);
  // Discarding the attempt makes a failed request repeat on reconnection or on reselection.
  if (lastAttempt && (!isOnline || lastAttempt.option !== option)) setLastAttempt(null);

  const progress = route && computeRouteProgress(route.path, fix);
  const isOffRoute = progress?.isOffRoute ?? false;
  const needsRoute = route?.option !== option || isOffRoute;
  const wasAttemptedHere =
    lastAttempt !== null && computeDistanceM(lastAttempt.from, fix) <= OFF_ROUTE_DISTANCE_M;
  const isLoading = needsRoute && isOnline && !wasAttemptedHere;

  const getPosition = useEffectEvent((): Coordinate => fix);
  useEffect(() => {
    if (!isLoading || !isActive) return undefined;
    let isCurrent = true;
    const from = getPosition();
    const avoidHazardType = option === 'shortest' ? undefined : option;
    content.fetchRoute({ from, to: target, avoidHazardType }).then(
      (response) => {
        if (!isCurrent) return;
        setRoute({ ...response, option });
        setLastAttempt({ from, option, failure: null });
      },
      (error: unknown) => {
        const failure = hasHttpStatus(error, 404) ? 'notFound' : 'requestFailed';
        if (isCurrent) setLastAttempt({ from, option, failure });
      },
    );
    return () => {
      isCurrent = false;
    };
    // `lastAttempt` starts the next request when the user has moved on during this one.
  }, [content, isActive, isLoading, lastAttempt, option, target]);

  const failure = isOnline ? (lastAttempt?.failure ?? null) : 'offline';
  return {
    route,
    remainingM: progress?.remainingM ?? computeDistanceM(fix, target),
    isOffRoute,
    isLoading,
    failure: needsRoute ? failure : null,
    retryRequest: () => setLastAttempt(null),
  };
}
