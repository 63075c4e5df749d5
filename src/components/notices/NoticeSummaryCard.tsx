import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelCard } from '@/components/alerts/LevelCard';
import { LevelPills } from '@/components/alerts/LevelPills';
import { Typography } from '@/components/ui/Typography';
import { hasNoticeEnded } from '@/domain/alerts/appearance';
import { useCoveredPlaces } from '@/hooks/alerts/useCoveredPlaces';
import { useNoticeColors } from '@/hooks/alerts/useNoticeColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNoticeAge, formatRequiredAction } from '@/i18n/alertText';
import { formatPlaceLabel } from '@/i18n/noticeText';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

import { NoticeHeadline } from './NoticeHeadline';

interface NoticeSummaryCardProps {
  notice: PublishedNotice;
  state: NoticeState;
  nowMs: number;
}

/** The level, what it asks of people while the notice is active, the headline and the place. */
export function NoticeSummaryCard({ notice, state, nowMs }: NoticeSummaryCardProps): ReactElement {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const noticeColors = useNoticeColors(notice, state);
  const placeLabel = formatPlaceLabel(notice, useCoveredPlaces(notice), language);
  const requiredAction = state === 'active' ? formatRequiredAction(notice, language) : null;
  const textColor = { color: noticeColors.foreground };

  const header = (
    <>
      <View style={styles.facts}>
        <LevelPills notice={notice} surfaceColors={noticeColors} />
        <Typography variant="caption" style={[styles.age, textColor]}>
          {formatNoticeAge(notice.issuedAt, language, nowMs)}
        </Typography>
      </View>
      {requiredAction !== null && (
        <Typography variant={isLargeText ? 'subheading' : 'heading'} style={textColor}>
          {requiredAction}
        </Typography>
      )}
    </>
  );

  return (
    <LevelCard noticeColors={noticeColors} header={header}>
      <NoticeHeadline
        role="heading"
        notice={notice}
        placeLabel={placeLabel}
        hasEnded={hasNoticeEnded(state)}
      />
    </LevelCard>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  age: { marginLeft: 'auto' },
});
