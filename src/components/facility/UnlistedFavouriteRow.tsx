import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import type { FacilityReference } from '@/domain/facilities/facilityList';
import { useFavouriteActions } from '@/hooks/facilities/useFavouriteActions';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

interface UnlistedFavouriteRowProps {
  favourite: FacilityReference;
}

export function UnlistedFavouriteRow({ favourite }: UnlistedFavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { deleteFavourite } = useFavouriteActions();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="help" size={24} color="textSecondary" />
      </View>
      <View style={styles.texts}>
        <Typography variant="subheading" color="textSecondary" language="ja">
          {favourite.facilityName}
        </Typography>
        <Pill tone="caution" label={t('facility.unlisted.title')} />
      </View>
      <IconButton
        icon="trash-outline"
        color="danger"
        accessibilityLabel={t('facility.favourite.remove', { name: favourite.facilityName })}
        onPress={() => deleteFavourite(favourite.facilityId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
