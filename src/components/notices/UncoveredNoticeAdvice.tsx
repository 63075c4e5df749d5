import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InstructionText } from '@/components/alerts/InstructionText';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { listAdviceSteps } from '@/domain/alerts/evacuationAdvice';
import { isCoverageKnown, listNoticeHazardTypes } from '@/domain/alerts/localAlerts';
import { useCoverageInputs } from '@/hooks/alerts/useCoverageInputs';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { getPublishedText } from '@/i18n/noticeText';
import { useStoreDispatch } from '@/redux/hooks';
import { showFacilitiesForHazard } from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';

import { NoticePlace } from './NoticePlace';

interface UncoveredNoticeAdviceProps {
  notice: PublishedNotice;
}

/** For an active alert that is not known to cover the user's position or a saved place. */
export function UncoveredNoticeAdvice({ notice }: UncoveredNoticeAdviceProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { openMapTab } = useMapNavigation();
  const coverageInputs = useCoverageInputs();
  const text = getPublishedText(notice, useLanguage());

  function openFacilities(): void {
    const hazardTypes = listNoticeHazardTypes([notice]);
    const hazardType = hazardTypes.includes('tsunami') ? 'tsunami' : (hazardTypes[0] ?? null);
    dispatch(showFacilitiesForHazard({ hazardType, point: null }));
    openMapTab();
  }

  return (
    <View style={styles.advice}>
      <NoticePlace label={text.areaName} language={text.areaNameLanguage} />
      {isCoverageKnown(notice, coverageInputs) ? (
        <Typography>{t('alerts.advice.notCovered')}</Typography>
      ) : (
        listAdviceSteps(notice).map((step) =>
          step === 'facility' ? (
            <Fragment key={step}>
              <Typography isBold>{t('alerts.advice.coverageUnknown')}</Typography>
              <Button
                icon="emergency_shelter"
                isCompact
                label={t('alerts.advice.findFacilities')}
                onPress={openFacilities}
              />
            </Fragment>
          ) : (
            <InstructionText key={step} instruction={step} />
          ),
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.sm },
});
