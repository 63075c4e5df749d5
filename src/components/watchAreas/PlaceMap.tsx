import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CityMap } from '@/components/map/CityMap';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';
import type { Coordinate } from '@/types/api';

/** Shows about one mesh across a phone. */
const DISTRICT_ZOOM = 15;
/** Fits the map and its credit above Save, and leaves room to scroll: the map takes every drag. */
const WINDOW_HEIGHT_RATIO = 0.25;

interface PlaceMapProps {
  /** The map moves when this object changes. */
  center: Coordinate;
  point: Coordinate | null;
  onPress: (point: Coordinate) => void;
}

export function PlaceMap({ center, point, onPress }: PlaceMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const camera = useMemo(() => ({ center, zoom: DISTRICT_ZOOM }), [center]);

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.primaryTint, borderColor: colors.border }]}>
      <Typography variant="caption" color="primary" isBold style={styles.hint}>
        {t('watchAreas.form.mapHint')}
      </Typography>
      <View style={{ height }}>
        {/* The layers dim the street names, which are needed until the place has been found. */}
        <CityMap
          camera={camera}
          hasHazardLayers={point !== null}
          markedPoint={point}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  hint: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
