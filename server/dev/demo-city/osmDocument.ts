import type { Point } from '../../src/routing/planarGeometry.js';
import { DEMO_PROJECTION } from './geoJsonDocument.js';
import { closeRing, type Line, type Region } from './shapes.js';

/** Keys and values are the generator's own constants, and contain no XML markup characters. */
export type Tags = Record<string, string>;

export interface MapNode {
  point: Point;
  tags: Tags;
}

export interface MapWay {
  points: Line;
  tags: Tags;
}

export interface MapArea {
  /** One outer ring, then its holes. */
  polygon: Region;
  tags: Tags;
}

export interface MapFeatures {
  nodes: MapNode[];
  ways: MapWay[];
  areas: MapArea[];
}

/** Returns OpenStreetMap XML in which ways share a node wherever they share a coordinate. */
export function formatOsmDocument({ nodes, ways, areas }: MapFeatures): string {
  const nodeElements: string[] = [];
  const wayElements: string[] = [];
  const relationElements: string[] = [];
  const nodeIds = new Map<string, number>();

  function getNodeId(point: Point): number {
    const position = formatPosition(point);
    let id = nodeIds.get(position);
    if (id === undefined) {
      id = nodeElements.length + 1;
      nodeIds.set(position, id);
      nodeElements.push(`<node id="${id}" ${position}/>`);
    }
    return id;
  }

  function addWay(points: Line, tags: Tags): number {
    const id = wayElements.length + 1;
    const references = points
      .map(getNodeId)
      .filter((nodeId, index, wayNodeIds) => nodeId !== wayNodeIds[index - 1])
      .map((nodeId) => `<nd ref="${nodeId}"/>`);
    wayElements.push(`<way id="${id}">${references.join('')}${formatTags(tags)}</way>`);
    return id;
  }

  function addMultipolygon({ polygon, tags }: MapArea): void {
    const members = polygon.map((ring, index) => {
      const role = index === 0 ? 'outer' : 'inner';
      return `<member type="way" ref="${addWay(closeRing(ring), {})}" role="${role}"/>`;
    });
    const content = members.join('') + formatTags({ type: 'multipolygon', ...tags });
    relationElements.push(`<relation id="${relationElements.length + 1}">${content}</relation>`);
  }

  for (const { point, tags } of nodes) {
    const id = nodeElements.length + 1;
    nodeElements.push(`<node id="${id}" ${formatPosition(point)}>${formatTags(tags)}</node>`);
  }
  for (const way of ways) addWay(way.points, way.tags);
  for (const area of areas) {
    if (area.polygon.length === 1) addWay(closeRing(area.polygon[0]!), area.tags);
    else addMultipolygon(area);
  }

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6" generator="shirube-demo-city">',
    ...nodeElements,
    ...wayElements,
    ...relationElements,
    '</osm>\n',
  ].join('\n');
}

function formatPosition(point: Point): string {
  const { lat, lon } = DEMO_PROJECTION.unprojectPoint(point);
  return `lat="${lat}" lon="${lon}"`;
}

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}
