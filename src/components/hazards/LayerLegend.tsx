import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { parseDepthRange } from '@/domain/hazards/floodDepth';
import { formatHazardClass, formatZoneValue } from '@/i18n/hazardFormat';
import { SCREEN_INSET, spacing } from '@/theme';
import type { HazardLayerId, LegendEntry } from '@/types/api';

import { HazardSwatch } from './HazardSwatch';

const MIN_STEP_WIDTH = 46;
/** In narrower steps at 100% text, neighbouring labels such as "5 lower" run together on one line. */
const MIN_STEP_WIDTH_FOR_TWO_WORDS = 56;

function formatStepLabel(t: TFunction, layerId: HazardLayerId, entry: LegendEntry): string {
  if (layerId !== 'inundation') return formatHazardClass(t, layerId, entry);
  const { minM, maxM } = parseDepthRange(entry.value);
  return maxM === null
    ? t('hazards.picker.depthFrom', { depthM: minM })
    : t('hazards.picker.depthUpTo', { depthM: maxM });
}

interface LayerLegendProps {
  layerId: HazardLayerId;
  legend: LegendEntry[];
}

/** A colour scale, or one swatch where all the layer's classes share a colour. */
export function LayerLegend({ layerId, legend }: LayerLegendProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const classes = formatZoneValue(t, { layerId, classes: legend });
  const label = t('hazards.picker.legend', { classes });
  const legendColors = [...new Set(legend.map(({ colour }) => colour))];

  if (legendColors.length === 1) {
    return (
      <View accessible role="img" aria-label={label} style={styles.singleColor}>
        <HazardSwatch color={legendColors[0]} isLine={layerId === 'active_fault'} />
        <Typography variant="caption" color="textSecondary">
          {classes}
        </Typography>
      </View>
    );
  }

  // A scale that wraps is split into equal rows, so that no class looks wider than another.
  const scaleWidth = width - 2 * SCREEN_INSET;
  const rowCount = Math.ceil((legend.length * MIN_STEP_WIDTH * fontScale) / scaleWidth);
  const columnCount = Math.ceil(legend.length / rowCount);
  const stepWidthPercent = Math.floor(100 / columnCount);
  const isStepNarrow = scaleWidth / columnCount < MIN_STEP_WIDTH_FOR_TWO_WORDS * fontScale;

  return (
    <View accessible role="img" aria-label={label} style={styles.scale}>
      {legend.map((entry) => (
        <View key={entry.value} style={[styles.step, { flexBasis: `${stepWidthPercent}%` }]}>
          <View style={[styles.stepColor, { backgroundColor: entry.colour }]} />
          <Typography variant="caption" color="textSecondary" style={styles.stepLabel}>
            {formatStepLabel(t, layerId, entry).replace(' ', isStepNarrow ? '\n' : ' ')}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  singleColor: { flexDirection: 'row', alignItems: 'center', gap: 15, paddingLeft: 3 },
  scale: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  step: { flexGrow: 1, gap: 2, paddingTop: spacing.xxs, paddingHorizontal: 1 },
  stepColor: { height: spacing.sm, borderRadius: 3 },
  stepLabel: { textAlign: 'center' },
});
