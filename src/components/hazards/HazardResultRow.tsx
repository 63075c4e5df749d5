import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelValueLayout } from '@/components/ui/LabelValueLayout';
import { Typography } from '@/components/ui/Typography';
import { formatZoneValue } from '@/i18n/hazardFormat';
import { formatDistance } from '@/i18n/numberFormat';
import { spacing } from '@/theme';
import type { HazardLayerResult } from '@/types/hazards';

import { HazardSwatch } from './HazardSwatch';

function formatResult(t: TFunction, result: HazardLayerResult): string {
  if (result.status === 'inZone') {
    return result.fault
      ? t('hazards.check.faultDistance', { distance: formatDistance(result.fault.distanceM) })
      : formatZoneValue(t, result);
  }
  if (result.status === 'noData') return t('hazards.check.noData');
  return t(
    result.layerId === 'active_fault' ? 'hazards.check.noFault' : 'hazards.check.outsideZone',
  );
}

interface HazardResultRowProps {
  result: HazardLayerResult;
}

export function HazardResultRow({ result }: HazardResultRowProps): ReactElement {
  const { t } = useTranslation();
  const zone = result.status === 'inZone' ? result : null;
  const label = t(zone?.fault ? 'hazards.zones.active_fault' : `hazards.layers.${result.layerId}`);
  const value = formatResult(t, result);
  const faultName = zone?.fault?.name;

  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, faultName].filter(Boolean).join(', ')}
      style={styles.row}>
      <HazardSwatch color={zone?.classes[0]?.colour} />
      <LabelValueLayout>
        <Typography>{label}</Typography>
        <Typography isBold={zone !== null} color={zone ? 'text' : 'textSecondary'}>
          {value}
        </Typography>
        {faultName ? (
          <Typography
            variant="caption"
            color="textSecondary"
            language="ja"
            style={styles.faultName}>
            {faultName}
          </Typography>
        ) : null}
      </LabelValueLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  faultName: { width: '100%' },
});
