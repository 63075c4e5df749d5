import type { ColorToken } from './colors';

export type Tone = 'info' | 'success' | 'caution' | 'danger' | 'neutral';

/** The foreground and background that pills and callouts use for each meaning. */
export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  info: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
