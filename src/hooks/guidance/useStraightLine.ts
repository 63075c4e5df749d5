import { useEffect, useMemo, useState } from 'react';

import { computeDistanceM } from '@/domain/geo/geodesy';
import { type StraightLine, traceStraightLine } from '@/domain/guidance/straightLine';
import type { Coordinate } from '@/types/api';
import type { HazardReader } from '@/types/hazards';

const RETRACE_DISTANCE_M = 25;

interface StraightLineState extends StraightLine {
  /** False until the first trace ends. `hazardSegments` is empty until then. */
  isTraced: boolean;
}

/** The straight line to `target`. Its hazard zones are traced only while `isEnabled`. */
export function useStraightLine(
  position: Coordinate,
  target: Coordinate,
  hazardReader: HazardReader,
  isEnabled: boolean,
): StraightLineState {
  const [origin, setOrigin] = useState(position);
  const [tracedLine, setTracedLine] = useState<StraightLine | null>(null);
  if (computeDistanceM(origin, position) >= RETRACE_DISTANCE_M) setOrigin(position);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    void traceStraightLine(origin, target, hazardReader, controller.signal).then((line) => {
      if (!controller.signal.aborted) setTracedLine(line);
    });
    return () => controller.abort();
  }, [hazardReader, isEnabled, origin, target]);

  return useMemo(
    () =>
      tracedLine
        ? { ...tracedLine, isTraced: true }
        : { path: [origin, target], hazardSegments: [], hasUncheckedPart: false, isTraced: false },
    [origin, target, tracedLine],
  );
}
