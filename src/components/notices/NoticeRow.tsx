import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { hasNoticeEnded } from '@/domain/alerts/appearance';
import { useCoveredPlaces } from '@/hooks/alerts/useCoveredPlaces';
import { useNoticeColors } from '@/hooks/alerts/useNoticeColors';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { formatStateLabel } from '@/i18n/alertText';
import { formatHeadline, formatPlaceLabel, getPublishedText } from '@/i18n/noticeText';
import { radius, spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

import { NoticeHeadline } from './NoticeHeadline';
import { NoticePlace } from './NoticePlace';

const UNREAD_EDGE_WIDTH = 4;

interface NoticeRowProps {
  notice: PublishedNotice;
  state: NoticeState;
  ageLabel: string;
  isUnread: boolean;
}

export const NoticeRow = memo(function NoticeRow({
  notice,
  state,
  ageLabel,
  isUnread,
}: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const noticeColors = useNoticeColors(notice, state);
  const isShortWindow = useIsShortWindow();
  const placeLabel = formatPlaceLabel(notice, useCoveredPlaces(notice), language);
  const stateLabel = formatStateLabel(notice, state, language);
  const categoryLabel = t(`notices.categories.${notice.category}`);
  const hasEnded = hasNoticeEnded(state);
  // In the dark theme `surfaceMuted` is lighter than `surface`, so it would emphasise the row.
  const endedColor = isDark ? colors.background : colors.surfaceMuted;
  const spokenFacts = [
    isUnread && t('alerts.list.unread'),
    stateLabel,
    formatHeadline(notice, language),
    placeLabel,
    categoryLabel,
    ageLabel,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenFacts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      style={styles.row}>
      <Card
        style={[
          styles.card,
          hasEnded && { backgroundColor: endedColor, boxShadow: [] },
          isUnread && [styles.unreadCard, { borderLeftColor: colors.primary }],
        ]}>
        <View style={styles.firstLine}>
          <View style={styles.facts}>
            <Pill label={stateLabel} fixedColors={noticeColors} />
            {!isShortWindow && (
              <Typography variant="caption" color="textSecondary">
                {categoryLabel}
              </Typography>
            )}
          </View>
          <View style={styles.age}>
            <Typography variant="caption" color="textSecondary">
              {ageLabel}
            </Typography>
            {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
          </View>
        </View>
        <NoticeHeadline notice={notice} hasEnded={hasEnded} />
        <NoticePlace
          label={placeLabel}
          language={getPublishedText(notice, language).areaNameLanguage}
        />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  card: { gap: spacing.xxs, paddingVertical: spacing.sm },
  // The edge replaces the card's 1-point border, so the text does not move when the notice is read.
  unreadCard: {
    borderLeftWidth: UNREAD_EDGE_WIDTH,
    paddingLeft: spacing.md + 1 - UNREAD_EDGE_WIDTH,
  },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  facts: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  unreadDot: { width: 9, height: 9, borderRadius: radius.full },
});
