import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { WatchPlaceControl } from '@/hooks/watchAreas/useWatchPlaceForm';
import { spacing } from '@/theme';
import { MAX_PLACE_LABEL_LENGTH } from '@/validations/watchAreas.schemas';

interface PlaceLabelFieldProps {
  control: WatchPlaceControl;
  hasSuggestions: boolean;
}

export function PlaceLabelField({ control, hasSuggestions }: PlaceLabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'label' });
  const suggestions = Object.values(t('watchAreas.form.suggestions', { returnObjects: true }));

  return (
    <View style={styles.field}>
      <ControlledTextField
        control={control}
        name="label"
        label={t('watchAreas.form.label')}
        placeholder={t('watchAreas.form.labelPlaceholder')}
        isWrapping
        enterKeyHint="done"
        maxLength={MAX_PLACE_LABEL_LENGTH}
      />
      {hasSuggestions && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isCompact
              isSelected={field.value === suggestion}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
});
