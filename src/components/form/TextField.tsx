import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { fontFamilies, radius, spacing, textSizes } from '@/theme';

import { FieldError } from './FieldError';

const LINE_BREAKS = /[\r\n\u2028\u2029]+/g;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'multiline'> {
  label: string;
  /** For a field whose purpose the surrounding screen states, such as search. */
  isLabelHidden?: boolean;
  /** For a one-line value that can be wider than the field, such as a name. */
  isWrapping?: boolean;
  errorMessage?: string;
  /** Shown at the end of the label's line, such as a character count. */
  counterText?: string;
  ref?: Ref<TextInput>;
}

/** Only a multiline input wraps. Return still submits it, and a pasted line break becomes a space. */
function createWrappingProps({ submitBehavior, onChangeText }: TextInputProps): TextInputProps {
  return {
    multiline: true,
    // The field grows instead. While it scrolls itself, iOS leaves it under the keyboard.
    scrollEnabled: false,
    submitBehavior: submitBehavior ?? 'blurAndSubmit',
    onChangeText: (text) => onChangeText?.(text.replace(LINE_BREAKS, ' ')),
  };
}

export function TextField({
  label,
  isLabelHidden = false,
  isWrapping = false,
  errorMessage,
  counterText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Typography variant="caption" color="textSecondary" isBold>
            {label}
          </Typography>
          {counterText ? (
            <Typography
              variant="caption"
              color={errorMessage ? 'danger' : 'textSecondary'}
              style={styles.counter}>
              {counterText}
            </Typography>
          ) : null}
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        {...(isWrapping && createWrappingProps(inputProps))}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isWrapping && styles.wrappingInput,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
            fontFamily: fontFamilies[language].regular,
          },
        ]}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  counter: { marginLeft: 'auto' },
  input: {
    minHeight: 52,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    fontSize: textSizes.subheading.fontSize,
    includeFontPadding: false,
    // The border colour already marks the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS aligns multiline text to the top, so one line must fill the minimum height.
  wrappingInput: { lineHeight: textSizes.subheading.lineHeight },
});
