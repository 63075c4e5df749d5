import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    shadows: {
      card: `0px 2px 8px -2px ${colors.shadow}`,
      floating: `0px 4px 16px ${colors.shadow}, 0px 1px 4px ${colors.shadow}`,
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
