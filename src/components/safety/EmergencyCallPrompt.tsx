import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EMERGENCY_PHONE_NUMBER } from '@/constants/publicServices';
import { usePhoneCall } from '@/hooks/usePhoneCall';

export function EmergencyCallPrompt(): ReactElement {
  const { t } = useTranslation();
  const callPhoneNumber = usePhoneCall();

  return (
    <>
      <Callout
        tone="danger"
        title={t('safety.emergency.title')}
        message={t('safety.emergency.message')}
      />
      <Button
        variant="danger"
        icon="call"
        label={t('common.call119')}
        onPress={() => callPhoneNumber(EMERGENCY_PHONE_NUMBER)}
      />
    </>
  );
}
