import { lightColors } from '../../src/theme/colors';
import type { ImageDefinition } from './imageDefinition';

const NIGHT_COLOR = '#0E2F57';
const BEACON_COLOR = '#FFC46B';
const ARROW_SHADE_COLOR = '#C9DFF7';

/** The mark: a compass arrow inside its dial, pointing at a light. Drawn in a 100-unit square. */
function drawMark(scale: number, isMonochrome: boolean): string {
  return `
    <g transform="translate(50 50) scale(${scale}) rotate(35)">
      <path d="M 14.2 -30.9 A 34 34 0 1 1 -14.2 -30.9" fill="none" stroke="white"
        stroke-width="${isMonochrome ? 6 : 4.5}" stroke-linecap="round"/>
      <circle cy="-34" r="7" fill="${isMonochrome ? 'white' : BEACON_COLOR}"/>
      <path d="M 0 -19 L 14.5 17 L 0 9.5 L -14.5 17 Z" fill="white" stroke="white"
        stroke-width="3.5" stroke-linejoin="round"/>
      <path d="M 0 -19 L 14.5 17 L 0 9.5 Z" fill="${isMonochrome ? 'white' : ARROW_SHADE_COLOR}"/>
    </g>`;
}

const ICON_BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${lightColors.primary}"/><stop offset="1" stop-color="${NIGHT_COLOR}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>`;

function defineImage(name: string, size: number, content: string): ImageDefinition {
  return {
    outputPath: `images/${name}`,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    scales: [1],
  };
}

/** Android may crop an adaptive icon to the central 61% of its width. */
const ADAPTIVE_MARK_SCALE = 0.68;

export const BRAND_IMAGES: ImageDefinition[] = [
  defineImage('icon', 1024, ICON_BACKGROUND + drawMark(0.94, false)),
  defineImage('adaptive-icon', 1024, drawMark(ADAPTIVE_MARK_SCALE, false)),
  defineImage('monochrome-icon', 1024, drawMark(ADAPTIVE_MARK_SCALE, true)),
  defineImage('notification-icon', 96, drawMark(1.2, true)),
  defineImage('splash-icon', 1024, drawMark(1, false)),
];
