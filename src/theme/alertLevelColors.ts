import type { AlertLevel } from '@/types/alerts';

export interface NoticeColors {
  foreground: string;
  background: string;
  border: string;
  /** Text on a pill filled with `foreground`, where `background` would be hard to read. */
  inverseText?: string;
}

/** Keeps level 1 visible on a light surface, and level 5 on a dark one. */
const OUTLINE_COLOR = '#A5B6C9';

/** The national colours of the five alert levels. They are the same in both themes. */
export const ALERT_LEVEL_COLORS: Record<AlertLevel, NoticeColors> = {
  1: { foreground: '#000000', background: '#FFFFFF', border: OUTLINE_COLOR },
  2: { foreground: '#000000', background: '#F2E700', border: '#F2E700' },
  3: { foreground: '#000000', background: '#FF2800', border: '#FF2800', inverseText: '#FFFFFF' },
  4: { foreground: '#FFFFFF', background: '#AA00AA', border: '#AA00AA' },
  5: { foreground: '#FFFFFF', background: '#0C000C', border: OUTLINE_COLOR },
};
