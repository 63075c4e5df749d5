import type { Language } from '@/types/device';

export const textSizes = {
  /** Only for pills and tab labels. */
  label: { fontSize: 12, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 23 },
  subheading: { fontSize: 17, lineHeight: 25 },
  heading: { fontSize: 20, lineHeight: 29 },
  title: { fontSize: 28, lineHeight: 39 },
  display: { fontSize: 76, lineHeight: 86 },
} as const;

export type TextVariant = keyof typeof textSizes;

export const fontFamilies: Record<Language, { regular: string; bold: string }> = {
  ja: { regular: 'NotoSansJP_400Regular', bold: 'NotoSansJP_700Bold' },
  en: { regular: 'GoogleSans_400Regular', bold: 'GoogleSans_700Bold' },
};
