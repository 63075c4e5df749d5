import FlatQueue from 'flatqueue';

import { type EdgeTraversal, getTraversalSteps, sumStepCosts } from './edgeTraversal.js';
import type { RoutingProfile } from './hazardWeights.js';
import { getPlanarDistance, type Point } from './planarGeometry.js';
import type { NearestSegment } from './segmentIndex.js';
import type { WalkingGraph } from './walkingGraph.js';

const NONE = -1;

/**
 * Returns the cheapest walk between two points on edges. One exists, as the graph is connected.
 * `edgeCosts` gives the cost of whole edges, and `profile` that of the partial edge at each end.
 */
export type PathFinder = (
  start: NearestSegment,
  goal: NearestSegment,
  profile: RoutingProfile,
  edgeCosts: Float64Array,
) => EdgeTraversal[];

/** A* with the straight-line distance as its heuristic. */
export function createPathFinder(graph: WalkingGraph): PathFinder {
  const { nodeX, nodeY, nodeFirstArcs, arcTargetNodes, arcEdges, edgeStartNodes, edgeEndNodes } =
    graph;

  // Searches are synchronous, so they share this state. Each resets only the nodes that it reached.
  const queue = new FlatQueue<number>(arcEdges.length + 2);
  const costs = new Float64Array(nodeX.length).fill(Infinity);
  const arrivalEdges = new Int32Array(nodeX.length);
  const isExpanded = new Uint8Array(nodeX.length);
  const reachedNodes = new Uint32Array(nodeX.length);
  let reachedCount = 0;

  function resetSearch(): void {
    for (const node of reachedNodes.subarray(0, reachedCount)) {
      costs[node] = Infinity;
      isExpanded[node] = 0;
    }
    reachedCount = 0;
    queue.clear();
  }

  function relaxNode(node: number, cost: number, arrivalEdge: number, goal: Point): void {
    if (cost >= costs[node]! || isExpanded[node]) return;
    if (costs[node] === Infinity) reachedNodes[reachedCount++] = node;
    costs[node] = cost;
    arrivalEdges[node] = arrivalEdge;
    queue.push(node, cost + getPlanarDistance({ x: nodeX[node]!, y: nodeY[node]! }, goal));
  }

  function expandNode(node: number, edgeCosts: Float64Array, goal: Point): void {
    isExpanded[node] = 1;
    for (let arc = nodeFirstArcs[node]!; arc < nodeFirstArcs[node + 1]!; arc++) {
      const edge = arcEdges[arc]!;
      relaxNode(arcTargetNodes[arc]!, costs[node]! + edgeCosts[edge]!, edge, goal);
    }
  }

  function getNodeFraction(edge: number, node: number): number {
    return edgeStartNodes[edge] === node ? 0 : 1;
  }

  function getTraversalToNode(
    { segmentIndex: edge, fraction }: NearestSegment,
    node: number,
  ): EdgeTraversal {
    return { edge, fromFraction: fraction, toFraction: getNodeFraction(edge, node) };
  }

  function getTraversalFromNode(
    node: number,
    { segmentIndex: edge, fraction }: NearestSegment,
  ): EdgeTraversal {
    return { edge, fromFraction: getNodeFraction(edge, node), toFraction: fraction };
  }

  function tracePath(
    start: NearestSegment,
    lastNode: number,
    goal: NearestSegment,
  ): EdgeTraversal[] {
    const traversals = [getTraversalFromNode(lastNode, goal)];
    let node = lastNode;
    while (arrivalEdges[node] !== NONE) {
      const edge = arrivalEdges[node]!;
      const toFraction = getNodeFraction(edge, node);
      traversals.push({ edge, fromFraction: 1 - toFraction, toFraction });
      node = toFraction === 1 ? edgeStartNodes[edge]! : edgeEndNodes[edge]!;
    }
    traversals.push(getTraversalToNode(start, node));
    return traversals.reverse();
  }

  return (start, goal, profile, edgeCosts) => {
    const getCost = (traversal: EdgeTraversal): number =>
      sumStepCosts(getTraversalSteps(graph, traversal), profile);
    const goalEdge = goal.segmentIndex;

    resetSearch();
    for (const node of [edgeStartNodes[start.segmentIndex]!, edgeEndNodes[start.segmentIndex]!]) {
      relaxNode(node, getCost(getTraversalToNode(start, node)), NONE, goal.point);
    }

    // With both ends on one edge, a detour can still cost less than a hazard between them.
    const directTraversal = {
      edge: goalEdge,
      fromFraction: start.fraction,
      toFraction: goal.fraction,
    };
    let bestCost = start.segmentIndex === goalEdge ? getCost(directTraversal) : Infinity;
    let lastNode = NONE;
    while (queue.length > 0 && queue.peekValue()! < bestCost) {
      const node = queue.pop()!;
      if (isExpanded[node]) continue;
      expandNode(node, edgeCosts, goal.point);
      if (node !== edgeStartNodes[goalEdge] && node !== edgeEndNodes[goalEdge]) continue;
      const totalCost = costs[node]! + getCost(getTraversalFromNode(node, goal));
      if (totalCost < bestCost) {
        bestCost = totalCost;
        lastNode = node;
      }
    }
    return lastNode === NONE ? [directTraversal] : tracePath(start, lastNode, goal);
  };
}
