import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints } from '@/domain/text/codePoints';
import type { FormErrorKey } from '@/validations/form.schemas';

import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** In code points, for the error message and the counter. Longer input is kept, not cut. */
  maxLength?: number;
  hasCounter?: boolean;
}

/**
 * A TextField bound to a form. The schema trims and normalises only the submitted values, because
 * rewriting the text during input would end an IME composition.
 */
export function ControlledTextField<Input extends FieldValues, Output>({
  control,
  name,
  maxLength = Infinity,
  hasCounter = false,
  ...textFieldProps
}: ControlledTextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorKey = fieldState.error?.message as FormErrorKey | undefined;

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorKey && t(errorKey, { maxLength })}
      counterText={hasCounter ? `${countCodePoints(value)} / ${maxLength}` : undefined}
    />
  );
}
