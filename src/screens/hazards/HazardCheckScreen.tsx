import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { DataPackDownloadActions } from '@/components/dataPack/DataPackDownloadActions';
import { DataPackDownloadPanel } from '@/components/dataPack/DataPackDownloadPanel';
import { DataPackUpdateStatus } from '@/components/dataPack/DataPackUpdateStatus';
import { HazardFacilitiesButton } from '@/components/hazards/HazardFacilitiesButton';
import { HazardReportView } from '@/components/hazards/HazardReportView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { listHazardTypes } from '@/domain/hazards/hazardReport';
import { useHazardReport } from '@/hooks/hazards/useHazardReport';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { detectTextLanguage } from '@/i18n/textLanguage';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

export function HazardCheckScreen({ route }: RootScreenProps<'HazardCheck'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { point, pointLabel = t('hazards.pointLabels.markedPoint') } = route.params;
  const state = useHazardReport(point);
  const labelVariant = useIsLargeText() ? 'caption' : 'body';
  const footer = state.status === 'ready' && (
    <HazardFacilitiesButton
      variant="primary"
      hazardType={listHazardTypes(state.report)[0] ?? null}
      point={point}
    />
  );

  return (
    <StackScreenLayout title={t('hazards.check.title')} footer={footer}>
      <View style={styles.pointLabel}>
        <FirstLineIcon name="location" size={18} textVariant={labelVariant} />
        <Typography
          variant={labelVariant}
          isBold
          language={detectTextLanguage(pointLabel, language)}>
          {pointLabel}
        </Typography>
      </View>
      {state.status === 'loading' && <LoadingIndicator />}
      {state.status === 'noPack' && <DataPackDownloadPanel />}
      {state.status === 'error' && (
        <IllustratedMessage
          illustration="error"
          title={t('hazards.summary.error')}
          message={t('hazards.check.errorMessage')}>
          <DataPackUpdateStatus />
          <DataPackDownloadActions />
        </IllustratedMessage>
      )}
      {state.status === 'ready' && <HazardReportView report={state.report} point={point} />}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  pointLabel: { flexDirection: 'row', gap: spacing.xxs },
});
