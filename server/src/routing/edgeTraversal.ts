import { getWeight, type HazardFlags, type RoutingProfile } from './hazardWeights.js';
import { getPlanarDistance, interpolatePoint, type Point } from './planarGeometry.js';
import { getEdgeSegment, type WalkingGraph } from './walkingGraph.js';

/** A walk along all or part of an edge, in either direction. Fraction 0 is the edge's start node. */
export interface EdgeTraversal {
  edge: number;
  fromFraction: number;
  toFraction: number;
}

/** A straight part of a route with constant hazards. It starts where the previous step ends. */
export interface RouteStep {
  end: Point;
  distanceM: number;
  flags: HazardFlags;
}

export function getTraversalSteps(
  graph: WalkingGraph,
  { edge, fromFraction, toFraction }: EdgeTraversal,
): RouteStep[] {
  const [start, end] = getEdgeSegment(graph, edge);
  const lengthM = getPlanarDistance(start, end);
  const isForward = fromFraction < toFraction;
  const maxFraction = Math.max(fromFraction, toFraction);
  const steps: RouteStep[] = [];
  let lowerFraction = Math.min(fromFraction, toFraction);
  for (let span = graph.edgeFirstSpans[edge]!; span < graph.edgeFirstSpans[edge + 1]!; span++) {
    const upperFraction = Math.min(graph.spanEndFractions[span]!, maxFraction);
    if (upperFraction <= lowerFraction) continue;
    steps.push({
      end: interpolatePoint(start, end, isForward ? upperFraction : lowerFraction),
      distanceM: (upperFraction - lowerFraction) * lengthM,
      flags: graph.spanFlags[span]!,
    });
    lowerFraction = upperFraction;
  }
  return isForward ? steps : steps.reverse();
}

/** Under the `shortest` profile, the cost is the distance in metres. */
export function sumStepCosts(steps: RouteStep[], profile: RoutingProfile): number {
  return steps.reduce((sum, step) => sum + step.distanceM * getWeight(profile, step.flags), 0);
}
