import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { mapColors } from '@/theme/mapColors';

export function OfflineBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useStoreSelector(selectIsOnline);
  if (isOnline) return null;

  return (
    <View style={styles.badge}>
      <Pill icon="cloud-offline" label={t('common.offline')} fixedColors={mapColors.offlineBadge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
