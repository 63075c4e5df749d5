import type { Language } from '@/types/device';

const JAPANESE_LETTER_PATTERN = /[ぁ-ヿ一-鿿]/;

/** For a label that can be the app's own text, a published name or the user's input. */
export function detectTextLanguage(text: string, appLanguage: Language): Language {
  return JAPANESE_LETTER_PATTERN.test(text) ? 'ja' : appLanguage;
}
