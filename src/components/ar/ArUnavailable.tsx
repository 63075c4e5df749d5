import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { usePreviousScreenName } from '@/hooks/guidance/usePreviousScreenName';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';

interface ArUnavailableProps {
  reason: 'cameraDenied' | 'cameraFailed' | 'noSensor';
  targetId?: string;
  /** The button that removes the cause, such as a permission request. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** Always offers another way to the facility. */
export function ArUnavailable({ reason, targetId, action }: ArUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMapTab } = useMapNavigation();
  const previousScreenName = usePreviousScreenName();

  function openCompass(facilityId: string): void {
    // The Compass underneath may follow a route, where a new one would point in a straight line.
    if (previousScreenName === 'Compass') navigation.goBack();
    else navigation.navigate('Compass', { facilityId });
  }

  const alternative =
    targetId === undefined
      ? ({ icon: 'map-outline', label: t('common.openMap'), onPress: openMapTab } as const)
      : ({
          icon: 'compass-outline',
          label: t('guidance.openCompass'),
          onPress: () => openCompass(targetId),
        } as const);

  return (
    <StackScreenLayout
      title={t('guidance.ar.title')}
      footer={
        <>
          {action && <Button {...action} />}
          <Button {...alternative} variant={action ? 'secondary' : 'primary'} />
        </>
      }>
      <IllustratedMessage
        illustration={reason === 'noSensor' ? 'noSensor' : 'noCamera'}
        title={t(`guidance.ar.${reason}.title`)}
        message={t(`guidance.ar.${reason}.message`)}
      />
    </StackScreenLayout>
  );
}
