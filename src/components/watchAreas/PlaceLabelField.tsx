import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { WatchPlaceControl } from '@/hooks/watchAreas/useWatchPlaceForm';
import { spacing } from '@/theme';
import { MAX_PLACE_LABEL_LENGTH, type WatchPlaceErrorKey } from '@/validations/watchAreas.schemas';

interface PlaceLabelFieldProps {
  control: WatchPlaceControl;
}

export function PlaceLabelField({ control }: PlaceLabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'label' });
  const { ref, value, onChange, onBlur } = field;
  const errorKey = fieldState.error?.message as WatchPlaceErrorKey | undefined;
  const suggestions = Object.values(t('watchAreas.form.suggestions', { returnObjects: true }));

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('watchAreas.form.label')}
        placeholder={t('watchAreas.form.labelPlaceholder')}
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        errorMessage={errorKey && t(errorKey, { maxLength: MAX_PLACE_LABEL_LENGTH })}
      />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={value === suggestion}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});
