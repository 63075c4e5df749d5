import type { OsmWay } from '../pack-builder/gis/readOsmFeatures.js';
import {
  getConsecutivePairs,
  getPlanarDistance,
  type LocalProjection,
  type Point,
} from './planarGeometry.js';

export interface NetworkNode extends Point {
  edges: NetworkEdge[];
}

/** The straight segment between two consecutive points of a way. */
export interface NetworkEdge {
  start: NetworkNode;
  end: NetworkNode;
  lengthM: number;
  way: OsmWay;
}

export interface StreetNetwork {
  nodes: NetworkNode[];
  edges: NetworkEdge[];
}

/** Joins the ways at equal coordinates, and returns the connected component of greatest length. */
export function findConnectedNetwork(ways: OsmWay[], projection: LocalProjection): StreetNetwork {
  const visitedNodes = new Set<NetworkNode>();
  let network: StreetNetwork = { nodes: [], edges: [] };
  let networkLengthM = 0;
  for (const node of linkNodes(ways, projection)) {
    if (visitedNodes.has(node)) continue;
    const component = collectComponent(node, visitedNodes);
    const lengthM = sumEdgeLengths(component.edges);
    if (lengthM > networkLengthM) {
      network = component;
      networkLengthM = lengthM;
    }
  }
  return network;
}

export function getOppositeNode(edge: NetworkEdge, node: NetworkNode): NetworkNode {
  return edge.start === node ? edge.end : edge.start;
}

export function sumEdgeLengths(edges: NetworkEdge[]): number {
  return edges.reduce((sum, edge) => sum + edge.lengthM, 0);
}

function linkNodes(ways: OsmWay[], projection: LocalProjection): Iterable<NetworkNode> {
  const nodesByPosition = new Map<string, NetworkNode>();
  for (const way of ways) {
    const wayNodes = way.geometry.coordinates.map((position) => {
      const key = position.join();
      const { x, y } = projection.projectPosition(position);
      const node = nodesByPosition.get(key) ?? { x, y, edges: [] };
      nodesByPosition.set(key, node);
      return node;
    });
    for (const [start, end] of getConsecutivePairs(wayNodes)) {
      if (start === end) continue;
      const edge = { start, end, lengthM: getPlanarDistance(start, end), way };
      start.edges.push(edge);
      end.edges.push(edge);
    }
  }
  return nodesByPosition.values();
}

/** Breadth-first search. Adds the nodes that it reaches to `visitedNodes`. */
function collectComponent(root: NetworkNode, visitedNodes: Set<NetworkNode>): StreetNetwork {
  const nodes = [root];
  const edges: NetworkEdge[] = [];
  visitedNodes.add(root);
  for (const node of nodes) {
    for (const edge of node.edges) {
      if (edge.start === node) edges.push(edge);
      const neighbor = getOppositeNode(edge, node);
      if (visitedNodes.has(neighbor)) continue;
      visitedNodes.add(neighbor);
      nodes.push(neighbor);
    }
  }
  return { nodes, edges };
}
