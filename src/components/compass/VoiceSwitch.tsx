import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { updateSettings } from '@/redux/slices/settingsSlice';

export function VoiceSwitch(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isEnabled = useStoreSelector((state) => state.settings.isVoiceGuidanceEnabled);

  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-mute-outline'}
      accessibilityLabel={t('guidance.compass.voice')}
      isChecked={isEnabled}
      onPress={() => dispatch(updateSettings({ isVoiceGuidanceEnabled: !isEnabled }))}
    />
  );
}
