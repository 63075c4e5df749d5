import type { Language } from '@/types/device';

export interface Display {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

export interface Variant extends Display {
  name: string;
  language: Language;
}

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const DEFAULT_DISPLAY: Display = {
  colorScheme: 'light',
  viewport: REGULAR_VIEWPORT,
  fontScale: 1,
};

const DISPLAYS: Record<string, Display> = {
  'light-390': DEFAULT_DISPLAY,
  'dark-390': { ...DEFAULT_DISPLAY, colorScheme: 'dark' },
  'dark-320': { ...DEFAULT_DISPLAY, colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  'light-320': { ...DEFAULT_DISPLAY, viewport: SMALL_VIEWPORT },
  'text-200': { ...DEFAULT_DISPLAY, fontScale: 2 },
};

const VARIANTS: Variant[] = (['ja', 'en'] as const).flatMap((language) =>
  Object.entries(DISPLAYS).map(([displayName, display]) => ({
    ...display,
    language,
    name: `${language}-${displayName}`,
  })),
);

/** The variants that the comma-separated SCREENSHOT_VARIANTS names; by default all of them. */
export function selectVariants(): Variant[] {
  if (!process.env.SCREENSHOT_VARIANTS) return VARIANTS;
  return process.env.SCREENSHOT_VARIANTS.split(',').map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name.trim());
    if (variant) return variant;
    const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(`SCREENSHOT_VARIANTS names "${name}"; expected one of ${validNames}`);
  });
}
