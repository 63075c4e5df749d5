import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useNoticeColors } from '@/hooks/alerts/useNoticeColors';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBannerSubject } from '@/i18n/alertText';
import { formatLevelLabel, formatPlaceLabel, formatPlaceNames } from '@/i18n/noticeText';
import { spacing } from '@/theme';
import type { LocalAlert } from '@/types/alerts';

import { LevelPills } from './LevelPills';

interface NoticeBannerProps extends LocalAlert {
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({ notice, coveredPlaces, style }: NoticeBannerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const noticeColors = useNoticeColors(notice, 'active');
  const textColor = { color: noticeColors.foreground };
  const subject = formatBannerSubject(notice, language);
  const placeLabel = formatPlaceLabel(notice, coveredPlaces, language);
  // The name of the area would wrap the banner; Notice Detail and the spoken label have it.
  const shownPlaceLabel =
    coveredPlaces.length > 0
      ? t('notices.places.around', { placeNames: formatPlaceNames(coveredPlaces, language) })
      : placeLabel;
  const spokenFacts = [
    notice.isDrill && t('notices.drill'),
    formatLevelLabel(notice, language),
    subject,
    placeLabel,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenFacts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
      style={[styles.banner, { backgroundColor: noticeColors.background }, style]}>
      <View style={styles.texts}>
        <LevelPills notice={notice} surfaceColors={noticeColors} />
        <Typography isBold style={textColor}>
          {subject}
        </Typography>
        <Typography variant="caption" isBold style={textColor}>
          {shownPlaceLabel}
        </Typography>
      </View>
      <Icon name="chevron-forward" style={textColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
