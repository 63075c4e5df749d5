import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useHazardReport } from '@/hooks/hazards/useHazardReport';
import { listSummaryItems } from '@/i18n/hazardFormat';
import type { Coordinate } from '@/types/api';

interface HazardSummaryRowProps {
  point: Coordinate;
  /** Names the point in Hazard Check. */
  pointLabel?: string;
}

export function HazardSummaryRow({ point, pointLabel }: HazardSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useHazardReport(point);
  const { lat, lon } = point;

  return (
    <ListRow
      icon="warning-outline"
      label={t('hazards.summaryRowLabel')}
      value={listSummaryItems(t, state).join('\n')}
      onPress={() => navigation.navigate('HazardCheck', { point: { lat, lon }, pointLabel })}
    />
  );
}
