import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useHazardLayerSettings } from '@/hooks/hazards/useHazardLayerSettings';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { HazardLayerId } from '@/types/api';

import { LayerLegend } from './LayerLegend';

const LAYER_ICONS: Record<HazardLayerId, IconName> = {
  inundation: 'flood',
  sediment_warning: 'sediment',
  sediment_special: 'sediment',
  seismic_intensity: 'earthquake',
  liquefaction: 'liquefaction',
  active_fault: 'active_fault',
};

interface LayerToggleProps {
  layerId: HazardLayerId;
}

export function LayerToggle({ layerId }: LayerToggleProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const pack = useDataPack();
  const { visibleLayerIds, setVisible } = useHazardLayerSettings();
  const layer = pack?.hazardLayers.find(({ id }) => id === layerId);
  const unavailableText = t(pack ? 'hazards.picker.notPublished' : 'hazards.summary.noPack');

  return (
    <View>
      <SwitchRow
        icon={LAYER_ICONS[layerId]}
        label={t(`hazards.layers.${layerId}`)}
        isChecked={layer !== undefined && visibleLayerIds.includes(layerId)}
        isDisabled={layer === undefined}
        onChange={(isVisible) => setVisible(layerId, isVisible)}
      />
      <View style={styles.details}>
        {layer ? (
          <LayerLegend layerId={layerId} legend={layer.legend} />
        ) : (
          <Typography
            variant="caption"
            color="textSecondary"
            style={!isLargeText && styles.unavailableText}>
            {unavailableText}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the row's bottom padding, and lets touches through to the switch.
  details: { marginTop: -spacing.xs, paddingBottom: spacing.xxs, pointerEvents: 'none' },
  // Aligns with the label after the row's icon, which large text omits.
  unavailableText: { marginLeft: 34 },
});
