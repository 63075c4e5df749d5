import { hex as computeContrast } from 'wcag-contrast';

import { ALERT_LEVEL_COLORS } from './alertLevelColors';
import { BUTTON_COLORS } from './buttonColors';
import { facilityColors } from './colors';
import { compassColors, guidanceTheme } from './guidanceColors';
import { mapColors } from './mapColors';
import { darkTheme, lightTheme } from './themes';
import { TONE_COLORS } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'success', 'caution', 'danger'];
const SURFACE_TOKENS = [
  'background',
  'surface',
  ...Object.values(TONE_COLORS).map(({ background }) => background),
];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

// Typography accepts any text token on any surface, so every combination is checked.
const TEXT_PAIRS = [
  ...listPairs(TEXT_TOKENS, SURFACE_TOKENS),
  ...Object.values(BUTTON_COLORS)
    .filter(({ background }) => background)
    .map(({ foreground, background }) => [foreground, background]),
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
  ['guidance', guidanceTheme.colors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has text contrast for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('has graphic contrast for a switch that is off in the %s theme', (_name, colors) => {
  expect(computeContrast(colors.controlTrack, colors.surface)).toBeGreaterThanOrEqual(
    MIN_GRAPHIC_CONTRAST,
  );
});

it.each([
  ...Object.values(ALERT_LEVEL_COLORS).flatMap(({ foreground, background, inverseText }) => [
    [foreground, background],
    [inverseText ?? background, foreground],
  ]),
  ...listPairs(
    [facilityColors.symbol],
    [facilityColors.shelter, facilityColors.emergency_shelter, facilityColors.aed],
  ),
  ...listPairs(
    [mapColors.markerOutline],
    [
      mapColors.selection,
      mapColors.closedPin,
      mapColors.openBadge,
      mapColors.closedBadge,
      mapColors.fullBadge,
    ],
  ),
  [mapColors.offlineBadge.foreground, mapColors.offlineBadge.background],
  ...listPairs(
    [compassColors.north, ...TEXT_TOKENS.map((token) => guidanceTheme.colors[token])],
    compassColors.backgroundGradient,
  ),
])('has text contrast for the fixed colour %s on %s', (foreground, background) => {
  expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
