import { mapColors } from './mapColors';
import { darkTheme, type Theme } from './themes';

const GUIDANCE_SURFACE = '#254874';

/** The Compass, and the panels over the camera, are dark in both themes. */
export const guidanceTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    surface: GUIDANCE_SURFACE,
    text: '#FFFFFF',
    textSecondary: '#C3D3E6',
    // The dark theme's brown is muddy on navy.
    cautionTint: GUIDANCE_SURFACE,
  },
};

export const compassColors = {
  backgroundGradient: ['#123A6B', '#0A1A30'],
  face: 'rgba(255, 255, 255, 0.07)',
  minorTick: 'rgba(255, 255, 255, 0.35)',
  majorTick: 'rgba(255, 255, 255, 0.85)',
  north: '#FFA694',
} as const;

export const routeColors = {
  line: mapColors.position,
  exposedLine: '#E8710A',
  casing: mapColors.markerOutline,
} as const;

export const arColors = {
  stem: '#FFFFFF',
  stemShadow: '0px 0px 3px rgba(11, 23, 38, 0.6)',
  statusBarScrim: ['rgba(11, 23, 38, 0.55)', 'rgba(11, 23, 38, 0)'],
} as const;
