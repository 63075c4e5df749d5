import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectMissingCurrentMeshReason } from '@/redux/selectors/watchAreaSelectors';
import {
  selectIsCurrentPositionWatched,
  setCurrentPositionWatched,
} from '@/redux/slices/watchAreasSlice';

export function CurrentPositionRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isWatched = useStoreSelector(selectIsCurrentPositionWatched);
  const missingMeshReason = useStoreSelector(selectMissingCurrentMeshReason);

  return (
    <SwitchRow
      icon="locate-outline"
      label={t('watchAreas.currentPosition')}
      description={
        missingMeshReason ? t(`watchAreas.currentPositionStatus.${missingMeshReason}`) : undefined
      }
      isChecked={isWatched}
      onChange={(isChecked) => dispatch(setCurrentPositionWatched(isChecked))}
    />
  );
}
