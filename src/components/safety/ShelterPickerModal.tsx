import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FacilityPicker } from '@/components/facility/FacilityPicker';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { SCREEN_INSET, spacing } from '@/theme';
import type { Facility, FacilityType } from '@/types/api';

const SHELTER_TYPES: FacilityType[] = ['shelter', 'emergency_shelter'];

interface ShelterPickerModalProps {
  isVisible: boolean;
  onSelect: (facility: Facility) => void;
  onClose: () => void;
}

export function ShelterPickerModal({
  isVisible,
  onSelect,
  onClose,
}: ShelterPickerModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={t('safety.shelter.choose')}
      onRequestClose={onClose}>
      <ScreenContainer>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <Typography variant="subheading" role="heading">
            {t('safety.shelter.choose')}
          </Typography>
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
        </View>
        <ScrollContent bottomInset={insets.bottom}>
          <FacilityPicker types={SHELTER_TYPES} onSelect={onSelect} />
        </ScrollContent>
      </ScreenContainer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xxs,
    paddingLeft: SCREEN_INSET,
  },
});
