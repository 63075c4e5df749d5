export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 14, tabBar: 22, sheet: 24, full: 999 } as const;

export const SCREEN_INSET = spacing.md;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;
