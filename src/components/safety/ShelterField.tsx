import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { StatusControl } from '@/hooks/safety/useStatusForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { ShelterPickerModal } from './ShelterPickerModal';

interface ShelterFieldProps {
  control: StatusControl;
}

/** Shown for Evacuated. It is optional, because people also evacuate to relatives and hotels. */
export function ShelterField({ control }: ShelterFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const status = useWatch({ control, name: 'status' });
  const { value: facility, onChange } = useController({ control, name: 'facility' }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  function selectShelter({ id, name }: Facility): void {
    onChange({ id, name });
    setIsPickerVisible(false);
  }

  if (status !== 'evacuated') return null;
  return (
    <View style={styles.field}>
      {facility ? (
        <View style={[styles.selection, { backgroundColor: colors.primaryTint }]}>
          <Touchable
            accessibilityLabel={t('safety.shelter.change', { facilityName: facility.name })}
            onPress={openPicker}
            style={styles.name}>
            {!isLargeText && <Icon name="location" />}
            <Typography color="primary" isBold language="ja">
              {facility.name}
            </Typography>
          </Touchable>
          <IconButton
            icon="close"
            color="primary"
            accessibilityLabel={t('safety.shelter.clear')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <>
          <Button
            variant="secondary"
            icon="location-outline"
            isCompact
            label={t('safety.shelter.choose')}
            onPress={openPicker}
          />
          <Typography variant="caption" color="textSecondary">
            {t('safety.shelter.hint')}
          </Typography>
        </>
      )}
      <ShelterPickerModal
        isVisible={isPickerVisible}
        onSelect={selectShelter}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  selection: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
