import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { getDepthReach, parseDepthRange } from '@/domain/hazards/floodDepth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatHazardClass } from '@/i18n/hazardFormat';
import { spacing } from '@/theme';
import type { LegendEntry } from '@/types/api';

import { FloodDepthDiagram } from './FloodDepthDiagram';
import { HazardSwatch } from './HazardSwatch';

interface FloodDepthCardProps {
  depthClass: LegendEntry;
}

export function FloodDepthCard({ depthClass }: FloodDepthCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const range = parseDepthRange(depthClass.value);

  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <HazardSwatch color={depthClass.colour} />
        <Typography role="heading" variant="caption" isBold color="textSecondary">
          {t('hazards.check.floodCaption')}
        </Typography>
      </View>
      <Typography variant={isLargeText ? 'heading' : 'title'}>
        {formatHazardClass(t, 'inundation', depthClass)}
      </Typography>
      <FloodDepthDiagram range={range} />
      <Typography>{t(`hazards.check.depthMeanings.${getDepthReach(range)}`)}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
