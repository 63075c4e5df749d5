import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerPicker } from '@/components/hazards/LayerPicker';
import { NearbyList } from '@/components/nearby/NearbyList';
import { Pill } from '@/components/ui/Pill';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';
import type { DataPack } from '@/types/dataPack';

import { MapBannerCard } from './MapBannerCard';
import { MapControls } from './MapControls';
import { OfflineBadge } from './OfflineBadge';

interface MapListLayoutProps {
  pack: DataPack;
}

/** The Map tab for screen readers: the same content as one list, with no map and no sheet. */
export function MapListLayout({ pack }: MapListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isLayerPickerVisible, setIsLayerPickerVisible] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.surface }]}>
      <NearbyList pack={pack} isFullHeight>
        <View style={styles.header}>
          <MapBannerCard />
          <View style={styles.toolbar}>
            <MapControls
              direction="row"
              hasRecenter={false}
              onLayersPress={() => setIsLayerPickerVisible(true)}
            />
            <View style={styles.pills}>
              <OfflineBadge />
              {pack.manifest.isSampleData && <Pill label={t('map.sampleData')} />}
            </View>
          </View>
        </View>
      </NearbyList>
      <LayerPicker
        isVisible={isLayerPickerVisible}
        onClose={() => setIsLayerPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
});
