import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingTilesNotice } from '@/components/hazards/MissingTilesNotice';
import type { MapInsets } from '@/domain/map/camera';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { spacing } from '@/theme';
import type { Coordinate } from '@/types/api';

import { MapLabel } from './MapLabel';

interface MapCaptionsProps {
  center: Coordinate;
  insets: MapInsets;
  /** Receives the height that the labels cover above `insets.bottom`. */
  onHeightChange: (height: number) => void;
}

/** What every map says about its own data: the source, sample data and missing tiles. */
export function MapCaptions({
  center,
  insets: { top, bottom, right = 0 },
  onHeightChange,
}: MapCaptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const manifest = useDataPack()?.manifest;
  if (!manifest) return null;

  const captions = [manifest.isSampleData && t('map.sampleData'), manifest.attributions.baseMap];
  return (
    <View style={[styles.uncoveredArea, { top, bottom, right }]}>
      <MissingTilesNotice point={center} />
      <View
        style={styles.labels}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        <MapLabel>{captions.filter(Boolean).join(' ')}</MapLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  uncoveredArea: {
    position: 'absolute',
    left: 0,
    padding: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  labels: { marginTop: 'auto' },
});
