import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import {
  CLUSTER_COUNT_STEPS,
  MARKER_SIZE,
  SITE_COUNT_STEPS,
  TARGET_MARKER_SIZE,
} from '@/constants/markers';
import { FACILITY_TYPES } from '@/domain/facilities/facilityFilter';
import { facilityColors } from '@/theme/colors';
import { FACILITY_CORNER_RATIOS } from '@/theme/facilityShapes';
import { mapColors } from '@/theme/mapColors';
import { PICTOGRAMS } from '@/theme/pictograms';
import type { FacilityType, OpenStatus } from '@/types/api';

import type { ImageDefinition } from './imageDefinition';

const PIN_SIZE = 32;
const TARGET_PIN_SIZE = 48;
const OUTLINE = mapColors.markerOutline;

/** Each status has its own shape and sign, so that it does not depend on colour. */
const STATUS_BADGES: Record<OpenStatus, string> = {
  unknown: '',
  open: `<circle r="8" fill="${OUTLINE}" stroke="${mapColors.openBadge}" stroke-width="1.5"/>
    <path d="M-3.6 0.2 -1 2.8 3.8 -2.6" fill="none" stroke="${mapColors.openBadge}" stroke-width="2.4"/>`,
  closed: `<rect x="-7.5" y="-7.5" width="15" height="15" rx="2.5" fill="${mapColors.closedBadge}" stroke="${OUTLINE}" stroke-width="1.5"/>
    <path d="M-3 -3 3 3M3 -3 -3 3" stroke="${OUTLINE}" stroke-width="2"/>`,
  full: `<path d="M0 -9 9 7H-9Z" fill="${mapColors.fullBadge}" stroke="${OUTLINE}" stroke-width="1.5"/>
    <path d="M0 -2.8V0.8M0 4V4.1" stroke="${OUTLINE}" stroke-width="2"/>`,
};

/** The origin of `content` is the centre of the image. */
function defineMarker(name: string, content: string, size = MARKER_SIZE): ImageDefinition {
  return {
    outputPath: `markers/${name}`,
    scales: [1, 2, 3],
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}" stroke-linecap="round" stroke-linejoin="round">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
        <feDropShadow dx="0" dy="1.5" stdDeviation="1.6" flood-color="${mapColors.markerShadow}" flood-opacity="0.35"/>
      </filter>${content}</svg>`,
  };
}

function drawPin(type: FacilityType, size: number, fill: string): string {
  const glyphSize = size * 0.62;
  return `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${size * FACILITY_CORNER_RATIOS[type]}" fill="${fill}" stroke="${OUTLINE}" stroke-width="2" filter="url(#shadow)"/>
    <text y="${glyphSize * 0.375}" font-family="Material Design Icons" font-size="${glyphSize}" text-anchor="middle" fill="${facilityColors.symbol}">&#${glyphMap[PICTOGRAMS[type]]};</text>`;
}

function drawDisc(radius: number, fill: string, outlineWidth: number): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${OUTLINE}" stroke-width="${outlineWidth}" filter="url(#shadow)"/>`;
}

function drawCount(count: number, steps: readonly number[], maxFontSize: number): string {
  const label = steps.includes(count + 1) ? `${count}` : `${count}+`;
  const fontSize = maxFontSize - 1.5 * (label.length - 1);
  return `<text y="${fontSize * 0.35}" font-family="Google Sans" font-weight="700" font-size="${fontSize}" text-anchor="middle" fill="${OUTLINE}">${label}</text>`;
}

function defineFacilityMarkers(type: FacilityType): ImageDefinition[] {
  const pins = Object.entries(STATUS_BADGES).map(([openStatus, badge]) => {
    const fill = openStatus === 'closed' ? mapColors.closedPin : facilityColors[type];
    return defineMarker(
      `${type}_${openStatus}`,
      `${drawPin(type, PIN_SIZE, fill)}<g transform="translate(14 14)">${badge}</g>`,
    );
  });
  const targetPin = drawPin(type, TARGET_PIN_SIZE, facilityColors[type]);
  return [...pins, defineMarker(`${type}_target`, targetPin, TARGET_MARKER_SIZE)];
}

function defineClusterMarker(count: number): ImageDefinition {
  const halo = `<circle r="20" fill="${mapColors.selectionFill}"/>`;
  return defineMarker(
    `cluster_${count}`,
    halo + drawDisc(15.5, mapColors.selection, 2) + drawCount(count, CLUSTER_COUNT_STEPS, 16),
  );
}

/** Transparent but for one corner: it is drawn over the pin of a site's first facility. */
function defineSiteCountMarker(count: number): ImageDefinition {
  const badge = drawDisc(8, mapColors.selection, 1.5) + drawCount(count, SITE_COUNT_STEPS, 11.5);
  return defineMarker(`site_count_${count}`, `<g transform="translate(13.5 -14)">${badge}</g>`);
}

export const MARKER_IMAGES: ImageDefinition[] = [
  ...FACILITY_TYPES.flatMap(defineFacilityMarkers),
  ...CLUSTER_COUNT_STEPS.map(defineClusterMarker),
  ...SITE_COUNT_STEPS.map(defineSiteCountMarker),
  defineMarker(
    'position',
    `<circle r="20" fill="${mapColors.accuracyFill}"/>${drawDisc(9, mapColors.position, 3)}`,
  ),
  defineMarker(
    'stale_position',
    `${drawDisc(9, mapColors.stalePosition, 3)}<circle r="3.5" fill="${OUTLINE}"/>`,
  ),
  defineMarker(
    'marked_point',
    `${drawDisc(13, mapColors.selection, 2)}
    <g fill="none" stroke="${OUTLINE}" stroke-width="2"><circle r="4.5"/><path d="M0 -8.5V-5M0 5V8.5M-8.5 0H-5M5 0H8.5"/></g>`,
  ),
];
