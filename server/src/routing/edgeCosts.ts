import { type EdgeTraversal, getTraversalSteps, sumStepCosts } from './edgeTraversal.js';
import { NO_DATA_FLAG, NO_DATA_WEIGHT } from './hazardWeights.js';
import { type AvoidableHazardType, avoidableHazardTypeSchema } from './routing.schemas.js';
import type { WalkingGraph } from './walkingGraph.js';

/** Each array is indexed by edge. */
export interface EdgeCosts {
  lengths: Float64Array;
  getAvoidanceCosts: (
    hazardType: AvoidableHazardType,
    shortestPath: EdgeTraversal[],
  ) => Float64Array;
}

/**
 * Hazard maps end at the city boundary although the hazard does not, so a detour pays for a street
 * with no data as for a zone. The shortest path is exempt: missing data alone causes no detour, and
 * avoidance never increases the exposure to known zones.
 */
export function computeEdgeCosts(graph: WalkingGraph): EdgeCosts {
  const createCosts = (): Float64Array => new Float64Array(graph.edgeStartNodes.length);
  const lengths = createCosts();
  const zoneCosts = { flood: createCosts(), sediment: createCosts() };
  const detourCosts = { flood: createCosts(), sediment: createCosts() };
  for (let edge = 0; edge < lengths.length; edge++) {
    const steps = getTraversalSteps(graph, { edge, fromFraction: 0, toFraction: 1 });
    const lengthM = sumStepCosts(steps, 'shortest');
    lengths[edge] = lengthM;
    for (const hazardType of avoidableHazardTypeSchema.options) {
      const cost = sumStepCosts(steps, hazardType);
      const hasNoData = steps.some(({ flags }) => (flags & NO_DATA_FLAG[hazardType]) !== 0);
      zoneCosts[hazardType][edge] = cost;
      detourCosts[hazardType][edge] = hasNoData ? Math.max(cost, lengthM * NO_DATA_WEIGHT) : cost;
    }
  }

  function getAvoidanceCosts(
    hazardType: AvoidableHazardType,
    shortestPath: EdgeTraversal[],
  ): Float64Array {
    const exemptTraversals = shortestPath.filter(
      ({ edge }) => detourCosts[hazardType][edge] !== zoneCosts[hazardType][edge],
    );
    if (exemptTraversals.length === 0) return detourCosts[hazardType];
    const costs = detourCosts[hazardType].slice();
    for (const { edge } of exemptTraversals) costs[edge] = zoneCosts[hazardType][edge]!;
    return costs;
  }

  return { lengths, getAvoidanceCosts };
}
