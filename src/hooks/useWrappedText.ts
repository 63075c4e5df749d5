import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { joinJapanesePhrases, joinMeasurements } from '@/i18n/lineBreaks';
import { detectTextLanguage } from '@/i18n/textLanguage';
import type { Language } from '@/types/device';

/** Text beside an icon in a card gets about this share of the window's width. */
const LINE_WIDTH_RATIO = 0.72;

/** Adds the invisible characters that control where a string wraps. Other content is unchanged. */
export function useWrappedText(
  content: ReactNode,
  language: Language,
  fontSize: number,
): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  // A Japanese letter is as wide as its font size.
  const lineLength = Math.floor((width * LINE_WIDTH_RATIO) / (fontSize * fontScale));

  return useMemo(() => {
    if (typeof content !== 'string') return content;
    // English text can quote a Japanese name.
    const hasJapanese = detectTextLanguage(content, language) === 'ja';
    return joinMeasurements(hasJapanese ? joinJapanesePhrases(content, lineLength) : content);
  }, [content, language, lineLength]);
}
