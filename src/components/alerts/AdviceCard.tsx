import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { ListCard } from '@/components/ui/ListCard';
import { spacing } from '@/theme';
import type { EvacuationAdvice } from '@/types/alerts';

import { AdviceDestination } from './AdviceDestination';
import { InstructionText } from './InstructionText';
import { PlaceHazardText } from './PlaceHazardText';

interface AdviceCardProps {
  advice: EvacuationAdvice;
}

/** The advice in Notice Detail, whose footer holds the actions. */
export function AdviceCard({ advice }: AdviceCardProps): ReactElement {
  return (
    <ListCard>
      <View style={styles.steps}>
        {advice.steps.map((step) =>
          step === 'facility' ? (
            <AdviceDestination key={step} advice={advice} />
          ) : (
            <InstructionText key={step} instruction={step} />
          ),
        )}
      </View>
      <View style={styles.hazard}>
        <FirstLineIcon name="warning-outline" color="caution" />
        <PlaceHazardText advice={advice} isBold />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm, paddingVertical: spacing.sm },
  hazard: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
});
