import type { ColorToken } from './colors';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerText';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: ColorToken; background?: ColorToken }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerText: { foreground: 'danger' },
};
