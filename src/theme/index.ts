export { type ColorToken, facilityColors } from './colors';
export {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radius,
  SCREEN_INSET,
  spacing,
} from './spacing';
export { darkTheme, lightTheme, type Theme } from './themes';
export { type Tone, TONE_COLORS } from './tones';
export { fontFamilies, textSizes, type TextVariant } from './typography';
