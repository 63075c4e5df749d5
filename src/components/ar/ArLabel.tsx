import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FacilityTypeIcon } from '@/components/facility/FacilityTypeIcon';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ArSite } from '@/domain/guidance/arSites';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/i18n/numberFormat';
import { radius, spacing } from '@/theme';

interface ArLabelProps {
  site: ArSite;
  isTarget: boolean;
}

/** As high as its parent and as wide as its text. A name that is too long keeps its ending. */
export function ArLabel({ site, isTarget }: ArLabelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const { id: facilityId, name, type } = site.facility;
  const distance = formatDistance(site.distanceM);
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
      <FacilityTypeIcon type={type} size={34} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Typography
            color={isTarget ? 'onPrimary' : 'text'}
            isBold
            language="ja"
            numberOfLines={1}
            ellipsizeMode="middle">
            {name}
          </Typography>
          {isTarget && <Icon name="flag" size={15} color="onPrimary" />}
        </View>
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
          <Typography
            variant="caption"
            color={isTarget ? 'onPrimary' : 'primary'}
            language="en"
            isBold
            style={styles.distance}>
            {distance}
          </Typography>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
  },
  // No flexGrow: in React Native it would stretch the label to its maximum width.
  texts: { minWidth: 96, flexShrink: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
  distance: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xxs },
});
