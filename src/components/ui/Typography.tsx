import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { useWrappedText } from '@/hooks/useWrappedText';
import { type ColorToken, fontFamilies, textSizes, type TextVariant } from '@/theme';
import type { Language } from '@/types/device';

const BOLD_VARIANTS: TextVariant[] = ['subheading', 'heading', 'title', 'display'];

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isBold?: boolean;
  /**
   * Overrides the app's language for the font: `ja` for Japanese names in the
   * English UI, `en` for large numerals. `ja` also sets `accessibilityLanguage`.
   */
  language?: Language;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isBold = BOLD_VARIANTS.includes(variant),
  language,
  style,
  children,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  const textLanguage = language ?? appLanguage;
  const fontFamily = fontFamilies[textLanguage][isBold ? 'bold' : 'regular'];
  const wrappedText = useWrappedText(children, textLanguage, textSizes[variant].fontSize);
  // The invisible characters must reach neither the clipboard nor a screen reader.
  const displayedText = textProps.selectable ? children : wrappedText;

  return (
    <Text
      // As in UILabel, which avoids a very short last line. React Native defaults to "none".
      lineBreakStrategyIOS="standard"
      accessibilityLabel={displayedText === children ? undefined : String(children)}
      // Numerals, which use `en`, are still spoken in the app's language.
      accessibilityLanguage={language === 'ja' ? 'ja' : undefined}
      {...textProps}
      style={[styles.text, textSizes[variant], { color: colors[color], fontFamily }, style]}>
      {displayedText}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing. Android pads Noto Sans JP by almost a line.
  text: { flexShrink: 1, includeFontPadding: false },
});
