import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FacilityTypeIcon } from '@/components/facility/FacilityTypeIcon';
import { isLongTargetName } from '@/components/guidance/targetName';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ArSite } from '@/domain/guidance/arSites';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/i18n/numberFormat';
import { radius, spacing } from '@/theme';

interface ArLabelProps {
  site: ArSite;
  isTarget: boolean;
  maxNameLineCount: number;
}

/** At least as high as its parent, and as wide as its text. */
export function ArLabel({ site, isTarget, maxNameLineCount }: ArLabelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const { id: facilityId, name, type } = site.facility;
  const distance = formatDistance(site.distanceM);
  // With large text, a wrapping name needs the width.
  const hasIcon = !(useIsLargeText() && isTarget && isLongTargetName(name));
  const typeNames = [type, ...site.otherTypes].map((siteType) => t(`facility.types.${siteType}`));

  return (
    <Touchable
      accessibilityLabel={[name, ...typeNames, distance].join(', ')}
      aria-selected={isTarget}
      onPress={() => navigation.navigate('FacilityDetail', { facilityId })}
      style={[
        styles.label,
        {
          backgroundColor: isTarget ? colors.primary : colors.surface,
          boxShadow: shadows.floating,
        },
      ]}>
      {hasIcon && <FacilityTypeIcon type={type} size={34} />}
      <View style={styles.texts}>
        <Typography
          color={isTarget ? 'onPrimary' : 'text'}
          isBold
          language="ja"
          numberOfLines={maxNameLineCount}
          // The ending tells facilities apart, but Android can keep it only on a single line.
          ellipsizeMode={maxNameLineCount === 1 ? 'middle' : 'tail'}>
          {name}
        </Typography>
        <View style={styles.line}>
          <Typography
            variant="caption"
            color={isTarget ? 'onPrimary' : 'textSecondary'}
            numberOfLines={1}>
            {t(`facility.shortTypes.${type}`)}
          </Typography>
          {site.otherTypes.map((otherType) => (
            <FacilityTypeIcon key={otherType} type={otherType} size={18} />
          ))}
          <View style={styles.distance}>
            {isTarget && <Icon name="flag" size={15} color="onPrimary" />}
            <Typography
              variant="caption"
              color={isTarget ? 'onPrimary' : 'primary'}
              language="en"
              isBold>
              {distance}
            </Typography>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
  },
  // No flexGrow: in React Native it would stretch the label to its maximum width.
  texts: { minWidth: 96, flexShrink: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  distance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginLeft: 'auto',
    paddingLeft: spacing.xxs,
  },
});
