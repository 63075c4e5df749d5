import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useNoticeColors } from '@/hooks/alerts/useNoticeColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRequiredAction } from '@/i18n/alertText';
import { joinLastWords } from '@/i18n/lineBreaks';
import { spacing } from '@/theme';
import type { EvacuationAdvice } from '@/types/alerts';

import { AdviceActions } from './AdviceActions';
import { AdviceDestination } from './AdviceDestination';
import { InstructionText } from './InstructionText';
import { LevelCard } from './LevelCard';
import { LevelPills } from './LevelPills';
import { PlaceHazardText } from './PlaceHazardText';

/** Below this window height at 100% text, the full card would leave no room for the map. */
const MIN_HEIGHT_FOR_FULL_CARD = 760;

interface PinnedAdviceCardProps {
  advice: EvacuationAdvice;
  /** The list covers the banners, so the card repeats their alert level. */
  isFullHeight: boolean;
}

export function PinnedAdviceCard({ advice, isFullHeight }: PinnedAdviceCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();
  const { notice, place, steps, destination } = advice;
  const noticeColors = useNoticeColors(notice, 'active');
  const textColor = { color: noticeColors.foreground };
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_CARD;
  const headingParts = [
    notice.isDrill && !isFullHeight && t('notices.drillPrefix'),
    // Without its name at the top, a saved place's advice would be read as the user's own.
    !place.useCurrent && t('alerts.advice.placePrefix', { placeName: place.label }),
    formatRequiredAction(notice, language) ?? t('alerts.advice.title'),
  ];
  const heading = headingParts.filter(Boolean).join('');
  // With large text two joined words can exceed a line.
  const canJoinWords = language === 'en' && !isLargeText;

  const actions = <AdviceActions advice={advice} isCompact />;

  const header = (
    <>
      {isFullHeight && (
        <View style={styles.pills}>
          <LevelPills notice={notice} surfaceColors={noticeColors} />
        </View>
      )}
      <Typography
        role="heading"
        variant={isCompact ? 'body' : 'subheading'}
        isBold
        style={textColor}>
        {canJoinWords ? joinLastWords(heading) : heading}
      </Typography>
      {!isCompact && <PlaceHazardText advice={advice} variant="caption" isBold style={textColor} />}
    </>
  );

  return (
    <LevelCard noticeColors={noticeColors} header={header} isCompact>
      {steps.map((step) =>
        step === 'facility' ? (
          <Fragment key={step}>
            <AdviceDestination advice={advice} isCompact={isCompact} />
            {destination && actions}
          </Fragment>
        ) : (
          <InstructionText key={step} instruction={step} />
        ),
      )}
      {!destination && actions}
      {isCompact && <PlaceHazardText advice={advice} variant="caption" color="caution" isBold />}
    </LevelCard>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs, marginTop: spacing.xxs },
});
