import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelCard } from '@/components/alerts/LevelCard';
import { LevelPills } from '@/components/alerts/LevelPills';
import { Typography } from '@/components/ui/Typography';
import { useNoticeColors } from '@/hooks/alerts/useNoticeColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNoticeAge, formatRequiredAction } from '@/i18n/alertText';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

interface NoticeLevelCardProps {
  notice: PublishedNotice;
  state: NoticeState;
  nowMs: number;
  children: ReactNode;
}

/** A card headed by the level and, while the notice is active, by what the level asks of people. */
export function NoticeLevelCard({
  notice,
  state,
  nowMs,
  children,
}: NoticeLevelCardProps): ReactElement {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const regularVariant = useIsShortWindow() ? 'subheading' : 'heading';
  const noticeColors = useNoticeColors(notice, state);
  const requiredAction = state === 'active' ? formatRequiredAction(notice, language) : null;
  // With large text, the padding would push the advice's distance out of the first view.
  const isCompact = isLargeText && requiredAction !== null;
  const textColor = { color: noticeColors.foreground };

  const header = (
    <>
      <View style={[styles.facts, isCompact && styles.compactFacts]}>
        <LevelPills notice={notice} surfaceColors={noticeColors} />
        <Typography variant="caption" style={textColor}>
          {formatNoticeAge(notice.issuedAt, language, nowMs)}
        </Typography>
      </View>
      {requiredAction !== null && (
        <Typography variant={isLargeText ? 'body' : regularVariant} isBold style={textColor}>
          {requiredAction}
        </Typography>
      )}
    </>
  );

  return (
    <LevelCard noticeColors={noticeColors} header={header} isCompact={isCompact}>
      {children}
    </LevelCard>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  // Unlike text, a pill has no leading to keep it off the edge of the compact header.
  compactFacts: { paddingTop: spacing.xxs },
});
