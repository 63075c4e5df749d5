import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useNoPositionReason } from '@/hooks/guidance/useNoPositionReason';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { requestPermission } from '@/redux/thunks/deviceThunks';

/** The button that leads to a position, or a spinner while the user can only wait. */
export function NoPositionAction(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { permissions } = useServices();
  const dispatch = useStoreDispatch();
  const reason = useNoPositionReason();
  const canPrompt = useStoreSelector(
    ({ device }) => device.permissions.location === 'undetermined',
  );

  if (reason === 'searching') {
    return <ActivityIndicator aria-hidden size="large" color={colors.primary} />;
  }
  return canPrompt ? (
    <Button
      icon="navigate"
      label={t('common.allowLocation')}
      onPress={() => void dispatch(requestPermission('location'))}
    />
  ) : (
    <Button
      icon="settings-outline"
      label={t('common.openSettings')}
      onPress={() => void permissions.openSystemSettings()}
    />
  );
}
