import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { type ColorToken, fontFamilies, textSizes, type TextVariant } from '@/theme';
import type { Language } from '@/types/device';

const BOLD_VARIANTS: TextVariant[] = ['subheading', 'heading', 'title', 'display'];

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isBold?: boolean;
  /** Selects the font: `ja` for Japanese names in the English UI, `en` for large numerals. */
  language?: Language;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isBold = BOLD_VARIANTS.includes(variant),
  language,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  const fontFamily = fontFamilies[language ?? appLanguage][isBold ? 'bold' : 'regular'];

  return (
    <Text
      // As in UILabel, which avoids a very short last line. React Native defaults to "none".
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[styles.text, textSizes[variant], { color: colors[color], fontFamily }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing. Android pads Noto Sans JP by almost a line.
  text: { flexShrink: 1, includeFontPadding: false },
});
