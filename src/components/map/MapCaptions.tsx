import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingTilesNotice } from '@/components/hazards/MissingTilesNotice';
import { Typography } from '@/components/ui/Typography';
import type { MapInsets } from '@/domain/map/camera';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { spacing } from '@/theme';
import { mapColors } from '@/theme/mapColors';
import type { Coordinate } from '@/types/api';

interface MapCaptionsProps {
  center: Coordinate;
  insets: MapInsets;
  /** Receives the height that the labels cover above `insets.bottom`. */
  onHeightChange: (height: number) => void;
}

/** What every map says about its own data: the source, sample data and missing tiles. */
export function MapCaptions({
  center,
  insets: { top, bottom, right = 0, controlRowHeight = 0 },
  onHeightChange,
}: MapCaptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const manifest = useDataPack()?.manifest;
  if (!manifest) return null;

  return (
    <View style={[styles.uncoveredArea, { top, bottom }]}>
      {/* A row of controls lies below the notice; only a column lies beside it. */}
      <View style={{ marginRight: controlRowHeight > 0 ? 0 : right }}>
        <MissingTilesNotice point={center} />
      </View>
      <View
        style={[styles.labels, { marginRight: right }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        {manifest.isSampleData && (
          <Typography variant="label" isBold style={styles.label}>
            {t('map.sampleData')}
          </Typography>
        )}
        <Typography variant="label" style={styles.label}>
          {manifest.attributions.baseMap}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  uncoveredArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: spacing.xs,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  labels: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  label: {
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xxs,
    overflow: 'hidden',
    color: mapColors.labelText,
    backgroundColor: mapColors.labelBackground,
  },
});
