import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface ArButtonProps {
  isFloating?: boolean;
}

export function ArButton({ isFloating }: ArButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      isFloating={isFloating}
      icon="camera-outline"
      color="primary"
      accessibilityLabel={t('map.controls.ar')}
      onPress={() => navigation.navigate('Ar', {})}
    />
  );
}
