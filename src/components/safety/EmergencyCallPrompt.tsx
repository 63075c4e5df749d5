import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { EMERGENCY_PHONE_NUMBER } from '@/constants/publicServices';
import { usePhoneCall } from '@/hooks/usePhoneCall';

/** The button comes first, so that large text does not push it out of view. */
export function EmergencyCallPrompt(): ReactElement {
  const { t } = useTranslation();
  const callPhoneNumber = usePhoneCall();

  return (
    <>
      <Button
        variant="danger"
        icon="call"
        label={t('common.call119')}
        onPress={() => callPhoneNumber(EMERGENCY_PHONE_NUMBER)}
      />
      <Typography variant="caption" color="danger" isBold>
        {t('safety.emergencyWarning')}
      </Typography>
    </>
  );
}
