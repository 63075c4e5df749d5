import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { Callout } from '@/components/ui/Callout';
import { ListCard } from '@/components/ui/ListCard';
import { hasHazardData, listHazardTypes, listZonesWorstFirst } from '@/domain/hazards/hazardReport';
import type { Coordinate } from '@/types/api';
import type { HazardReport } from '@/types/hazards';

import { FloodDepthCard } from './FloodDepthCard';
import { HazardFacilitiesButton } from './HazardFacilitiesButton';
import { HazardResultRow } from './HazardResultRow';
import { HazardSources } from './HazardSources';

interface HazardReportViewProps {
  report: HazardReport;
  point: Coordinate;
}

export function HazardReportView({ report, point }: HazardReportViewProps): ReactElement {
  const { t } = useTranslation();
  if (!hasHazardData(report)) {
    return (
      <IllustratedMessage
        illustration="noData"
        title={t('hazards.summary.noData')}
        message={t('hazards.check.noDataMessage')}
      />
    );
  }

  const zones = listZonesWorstFirst(report);
  const depthClass = zones.find(({ layerId }) => layerId === 'inundation')?.classes[0];
  const sedimentLayerId = zones
    .map(({ layerId }) => layerId)
    .find((layerId) => layerId === 'sediment_special' || layerId === 'sediment_warning');
  const listedResults = [
    ...zones.filter(({ layerId }) => layerId !== 'inundation'),
    ...report.filter(({ status }) => status === 'outsideZone'),
    ...report.filter(({ status }) => status === 'noData'),
  ];
  // The screen's footer has the button for the worst hazard.
  const otherHazardTypes = listHazardTypes(report).slice(1);

  return (
    <>
      {sedimentLayerId && (
        <Callout
          tone={sedimentLayerId === 'sediment_special' ? 'danger' : 'caution'}
          icon="sediment"
          title={t(`hazards.layers.${sedimentLayerId}`)}
          message={t(`hazards.check.sedimentMeanings.${sedimentLayerId}`)}
        />
      )}
      {depthClass && <FloodDepthCard depthClass={depthClass} />}
      <ListCard>
        {listedResults.map((result) => (
          <HazardResultRow key={result.layerId} result={result} />
        ))}
      </ListCard>
      <Callout
        tone="neutral"
        title={t('hazards.check.tsunamiNote')}
        message={t('hazards.check.predictionNote')}
      />
      {otherHazardTypes.map((hazardType) => (
        <HazardFacilitiesButton
          key={hazardType}
          variant="secondary"
          hazardType={hazardType}
          point={point}
        />
      ))}
      <HazardSources />
    </>
  );
}
