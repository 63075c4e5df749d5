import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { groupLayersBySource } from '@/domain/hazards/layerSources';
import { useDataPack } from '@/hooks/dataPack/useDataPack';

export function HazardSources(): ReactElement {
  const { t } = useTranslation();
  const sources = groupLayersBySource(useDataPack()?.manifest.layers ?? []);

  return (
    <Section title={t('hazards.check.sourcesTitle')}>
      <Card>
        {sources.map(({ layerIds, attribution, dataYear }) => (
          <View key={layerIds.join()}>
            <Typography variant="caption" isBold>
              {t('hazards.check.sourceLayers', {
                layers: layerIds
                  .map((id) => t(`hazards.layers.${id}`))
                  .join(t('common.listSeparator')),
                dataYear,
              })}
            </Typography>
            <Typography variant="caption" color="textSecondary" language="ja">
              {attribution}
            </Typography>
          </View>
        ))}
      </Card>
    </Section>
  );
}
