import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface BackButtonProps {
  isFloating?: boolean;
}

export function BackButton({ isFloating }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-back"
      accessibilityLabel={t('common.back')}
      isFloating={isFloating}
      onPress={() => navigation.goBack()}
    />
  );
}
