import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdviceDestination } from '@/components/alerts/AdviceDestination';
import { InstructionText } from '@/components/alerts/InstructionText';
import { PlaceHazardText } from '@/components/alerts/PlaceHazardText';
import { Divider } from '@/components/ui/Divider';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { EvacuationAdvice } from '@/types/alerts';
import type { UserPlace } from '@/types/notices';

import { NoticePlace } from './NoticePlace';
import { PlaceChips } from './PlaceChips';

interface NoticeAdviceProps {
  advice: EvacuationAdvice;
  /** The places that the user can get advice for. */
  places: UserPlace[];
  onSelectPlace: (place: UserPlace) => void;
}

/** The place that the advice is for, its steps and the hazard there. The footer has the actions. */
export function NoticeAdvice({ advice, places, onSelectPlace }: NoticeAdviceProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { place } = advice;
  const placeName = place.useCurrent ? t('notices.places.currentPosition') : place.label;

  return (
    <View style={isLargeText ? styles.compactAdvice : styles.advice}>
      {places.length > 1 ? (
        <PlaceChips places={places} selectedPlace={place} onSelect={onSelectPlace} />
      ) : (
        <NoticePlace label={t('notices.places.around', { placeNames: placeName })} />
      )}
      {advice.steps.map((step) =>
        step === 'facility' ? (
          <AdviceDestination key={step} advice={advice} />
        ) : (
          <InstructionText key={step} instruction={step} />
        ),
      )}
      <Divider />
      <View style={styles.hazard}>
        <FirstLineIcon name="warning-outline" color="caution" />
        <PlaceHazardText advice={advice} isBold />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.sm },
  // The leading of large text already separates the parts.
  compactAdvice: { gap: spacing.xxs },
  hazard: { flexDirection: 'row', gap: spacing.xs },
});
