import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/form/DeleteButton';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Button } from '@/components/ui/Button';
import { PlaceLabelField } from '@/components/watchAreas/PlaceLabelField';
import { PlacePointField } from '@/components/watchAreas/PlacePointField';
import { useWatchPlaceForm } from '@/hooks/watchAreas/useWatchPlaceForm';
import { useStoreSelector } from '@/redux/hooks';
import { selectWatchPlaces } from '@/redux/slices/watchAreasSlice';
import type { RootScreenProps } from '@/types/navigation';

export function WatchPlaceFormScreen({ route }: RootScreenProps<'WatchPlaceForm'>): ReactElement {
  const { t } = useTranslation();
  const places = useStoreSelector(selectWatchPlaces);
  // Read once, so that the screen does not turn into "Add a place" as it closes after a deletion.
  const [place] = useState(() => places.find(({ id }) => id === route.params.watchAreaId));
  const { control, hasUnsavedChanges, isSaving, savePlace, deletePlace } = useWatchPlaceForm(place);

  return (
    <StackScreenLayout
      title={t(place ? 'watchAreas.form.editTitle' : 'watchAreas.form.addTitle')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={savePlace} />}>
      <PlaceLabelField control={control} hasSuggestions={!place} />
      <PlacePointField control={control} />
      {place && (
        <DeleteButton
          label={t('watchAreas.form.delete')}
          dialogTitle={t('watchAreas.form.deleteTitle')}
          dialogMessage={t('watchAreas.form.deleteMessage', { label: place.label })}
          onDelete={deletePlace}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </StackScreenLayout>
  );
}
