import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { showToast } from '@/components/common/ToastHost';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { chooseAvoidedHazardType } from '@/domain/alerts/adviceHazards';
import { usePlaceHazards } from '@/hooks/alerts/usePlaceHazards';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { composeAdviceMessage } from '@/i18n/adviceText';
import type { EvacuationAdvice } from '@/types/alerts';

/** Below this width at 100% text, the buttons share a row only with the short route label. */
const MIN_WIDTH_FOR_FULL_LABEL = 380;

interface AdviceActionsProps {
  advice: EvacuationAdvice;
  isCompact?: boolean;
}

/**
 * Route is the main action where the user is, and Share for a saved place, where someone else has
 * to walk. At level 5 walking is not the first advice, so Route is not emphasised.
 */
export function AdviceActions({ advice, isCompact = false }: AdviceActionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { share } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const { place, destination, hazardTypes, steps } = advice;
  const hazards = usePlaceHazards(place);
  const avoidHazardType = chooseAvoidedHazardType(
    hazardTypes,
    hazards.status === 'ready' ? hazards.report : [],
  );
  const routeLabel = t(`alerts.advice.routes.${avoidHazardType ?? 'shortest'}`);

  function shareAdvice(): void {
    share
      .shareText(composeAdviceMessage(advice, language))
      .catch(() => showToast('error', t('common.shareFailed')));
  }

  return (
    <ButtonRow>
      {destination && (
        <Button
          variant={place.useCurrent && !steps.includes('upperFloorNow') ? 'primary' : 'secondary'}
          icon="walk"
          label={
            width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL ? routeLabel : t('facility.detail.route')
          }
          accessibilityLabel={routeLabel}
          isCompact={isCompact}
          onPress={() =>
            navigation.navigate('Route', { facilityId: destination.facility.id, avoidHazardType })
          }
        />
      )}
      <Button
        variant={place.useCurrent ? 'secondary' : 'primary'}
        icon="share-outline"
        label={t('common.share')}
        isCompact={isCompact}
        onPress={shareAdvice}
      />
    </ButtonRow>
  );
}
