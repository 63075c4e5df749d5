import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useBaseMapCoverage } from '@/hooks/dataPack/useBaseMapCoverage';
import { spacing } from '@/theme';
import type { Coordinate } from '@/types/api';

interface MissingTilesNoticeProps {
  /** The centre of the uncovered part of the map. */
  point: Coordinate;
}

export function MissingTilesNotice({ point }: MissingTilesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const coverage = useBaseMapCoverage(point);
  if (coverage === null || coverage === 'detailed') return null;

  return (
    <Card style={styles.notice}>
      <Typography variant="caption">{t(`hazards.missingTiles.${coverage}`)}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    pointerEvents: 'none',
  },
});
