import Flatbush from 'flatbush';

import { describeRoute } from './describeRoute.js';
import { computeEdgeCosts } from './edgeCosts.js';
import { type EdgeTraversal, getTraversalSteps, type RouteStep } from './edgeTraversal.js';
import { createSpanFinder } from './hazardSpans.js';
import { createPathFinder } from './pathSearch.js';
import {
  createLocalProjection,
  getPlanarDistance,
  interpolatePoint,
  type Point,
} from './planarGeometry.js';
import type { AvoidableHazardType, RouteQuery, WalkingRoute } from './routing.schemas.js';
import { findNearestSegment, type NearestSegment } from './segmentIndex.js';
import { getEdgeSegment, type WalkingGraph } from './walkingGraph.js';

export const MAX_CONNECTOR_LENGTH_M = 500;

/** Below the precision of a coordinate, a connector would only repeat a point of the path. */
const MIN_CONNECTOR_LENGTH_M = 0.02;

/** Both functions return null when an end is over `MAX_CONNECTOR_LENGTH_M` from the network. */
export interface WalkingRouter {
  findRoute: (query: RouteQuery) => WalkingRoute | null;
  /** The same route with the flood depth and underpasses of each part, which the API omits. */
  findSteps: (query: RouteQuery) => RouteStep[] | null;
}

export function createWalkingRouter(graph: WalkingGraph): WalkingRouter {
  const projection = createLocalProjection(graph.origin);
  const edgeIndex = Flatbush.from(graph.edgeIndexData);
  const findPath = createPathFinder(graph);
  const { lengths, getAvoidanceCosts } = computeEdgeCosts(graph);
  const findSpans = createSpanFinder(graph.hazardZones);

  function snapToEdge(point: Point): NearestSegment {
    return findNearestSegment(edgeIndex, (edge) => getEdgeSegment(graph, edge), point);
  }

  function getConnectorSteps(start: Point, end: Point): RouteStep[] {
    const lengthM = getPlanarDistance(start, end);
    if (lengthM < MIN_CONNECTOR_LENGTH_M) return [];
    return findSpans(start, end).map(({ endFraction, flags }, index, spans) => ({
      end: interpolatePoint(start, end, endFraction),
      distanceM: (endFraction - (spans[index - 1]?.endFraction ?? 0)) * lengthM,
      flags,
    }));
  }

  function findTraversals(
    start: NearestSegment,
    goal: NearestSegment,
    avoidHazardType: AvoidableHazardType | undefined,
  ): EdgeTraversal[] {
    const shortestPath = findPath(start, goal, 'shortest', lengths);
    if (!avoidHazardType) return shortestPath;
    return findPath(start, goal, avoidHazardType, getAvoidanceCosts(avoidHazardType, shortestPath));
  }

  function findSteps({ from, to, avoidHazardType }: RouteQuery): RouteStep[] | null {
    const fromPoint = projection.projectCoordinate(from);
    const toPoint = projection.projectCoordinate(to);
    const start = snapToEdge(fromPoint);
    const goal = snapToEdge(toPoint);
    if (Math.max(start.distanceM, goal.distanceM) > MAX_CONNECTOR_LENGTH_M) return null;
    if (from.lat === to.lat && from.lon === to.lon) return [];

    const steps = getConnectorSteps(fromPoint, start.point);
    for (const traversal of findTraversals(start, goal, avoidHazardType)) {
      steps.push(...getTraversalSteps(graph, traversal));
    }
    return steps.concat(getConnectorSteps(goal.point, toPoint));
  }

  function findRoute(query: RouteQuery): WalkingRoute | null {
    const steps = findSteps(query);
    return steps && describeRoute(query.from, query.to, steps, projection);
  }

  return { findRoute, findSteps };
}
