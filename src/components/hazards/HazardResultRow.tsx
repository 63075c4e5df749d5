import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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

/** The value is at the end of the label's line or, with large text, below the label. */
export function HazardResultRow({ result }: HazardResultRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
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
      <HazardSwatch color={zone?.classes[0]?.colour} textVariant="body" />
      <View style={styles.texts}>
        <View style={!isLargeText && styles.columns}>
          <Typography style={!isLargeText && styles.label}>{label}</Typography>
          <Typography
            isBold={zone !== null}
            color={zone ? 'text' : 'textSecondary'}
            style={!isLargeText && styles.value}>
            {value}
          </Typography>
        </View>
        {faultName ? (
          <Typography variant="caption" color="textSecondary">
            {t('hazards.check.faultName')}
            <Typography variant="caption" color="textSecondary" language="ja">
              {faultName}
            </Typography>
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
