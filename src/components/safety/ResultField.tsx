import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { isEmergencyResult } from '@/domain/safety/statusRules';
import { spacing } from '@/theme';
import type { ChoiceErrorKey } from '@/validations/form.schemas';
import type { CheckResult } from '@/types/safety';

import { EmergencyCallPrompt } from './EmergencyCallPrompt';
import { ResultOption } from './ResultOption';

const COLUMN_INDEXES = [0, 1];

interface ResultFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  accessibilityLabel: string;
  options: { result: CheckResult; label: string }[];
}

/** The choice of the user's own status or of a check result. An emergency also offers 119. */
export function ResultField<Input extends FieldValues, Output>({
  control,
  name,
  accessibilityLabel,
  options,
}: ResultFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as ChoiceErrorKey | undefined;
  const rowCount = Math.ceil(options.length / COLUMN_INDEXES.length);

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.options}>
        {COLUMN_INDEXES.map((columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {options
              .filter((_, index) => Math.floor(index / rowCount) === columnIndex)
              .map(({ result, label }) => (
                <ResultOption
                  key={result}
                  result={result}
                  label={label}
                  isSelected={field.value === result}
                  onPress={() => field.onChange(result)}
                />
              ))}
          </View>
        ))}
      </View>
      <FieldError message={errorKey && t(errorKey)} />
      {isEmergencyResult(field.value) && <EmergencyCallPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // A column fits its longest label. The two stack when large text needs more than the row.
  column: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
});
