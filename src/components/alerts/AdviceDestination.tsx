import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FacilityConditions } from '@/components/facility/FacilityConditions';
import { Callout } from '@/components/ui/Callout';
import { Typography } from '@/components/ui/Typography';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDestinationCaption } from '@/i18n/adviceText';
import { spacing } from '@/theme';
import type { EvacuationAdvice } from '@/types/alerts';

import { DestinationRow } from './DestinationRow';

interface AdviceDestinationProps {
  advice: EvacuationAdvice;
  isCompact?: boolean;
}

/** The facility to go to with its conditions, or the reason that there is none. */
export function AdviceDestination({
  advice,
  isCompact = false,
}: AdviceDestinationProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const packStatus = useDataPackStatus();
  const { destination, steps } = advice;

  if (destination === null) {
    if (packStatus === 'loading')
      return <Typography color="textSecondary">{t('common.loading')}</Typography>;
    if (packStatus !== 'ready')
      return <Callout tone="caution" message={t('alerts.advice.noPack')} />;
    return (
      <Callout
        tone="caution"
        title={t('alerts.advice.noDestination')}
        message={t('alerts.advice.noDestinationMessage')}
      />
    );
  }

  const caption = formatDestinationCaption(advice, language);
  return (
    <View style={styles.destination}>
      {(!isCompact || steps.includes('upperFloorNow')) && (
        <Typography variant="caption" color="textSecondary" isBold>
          {caption}
        </Typography>
      )}
      <DestinationRow {...destination} caption={caption} isCompact={isCompact} />
      <FacilityConditions facility={destination.facility} />
    </View>
  );
}

const styles = StyleSheet.create({
  destination: { gap: spacing.xxs },
});
