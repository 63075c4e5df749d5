import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useStoreDispatch } from '@/redux/hooks';
import type { AppThunk } from '@/redux/store';
import { deleteWatchPlace, saveWatchPlace } from '@/redux/thunks/watchAreaThunks';
import type { WatchArea } from '@/types/notices';
import {
  type WatchPlaceFormInput,
  watchPlaceFormSchema,
  type WatchPlaceFormValues,
} from '@/validations/watchAreas.schemas';

export type WatchPlaceControl = Control<WatchPlaceFormInput, unknown, WatchPlaceFormValues>;

interface WatchPlaceForm {
  control: WatchPlaceControl;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  savePlace: () => Promise<void>;
  deletePlace: () => Promise<void>;
}

/** Edits `place`, or a new place without one. The screen closes after a stored save or deletion. */
export function useWatchPlaceForm(place: WatchArea | undefined): WatchPlaceForm {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  // The id is fixed, so that a double tap on Save cannot add the place twice.
  const [id] = useState(() => place?.id ?? nanoid());
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(watchPlaceFormSchema),
    defaultValues: {
      label: place?.label ?? '',
      point: place ? { lat: place.lat, lon: place.lon } : null,
    },
  });

  // An effect, so that the discard guard has been released before the screen closes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function applyChange(change: AppThunk, successMessage: string): Promise<void> {
    try {
      await dispatch(change);
      showToast('success', successMessage);
      setIsFinished(true);
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isFinished,
    isSaving: formState.isSubmitting,
    savePlace: handleSubmit(({ label, point }) =>
      applyChange(
        saveWatchPlace({ id, label, ...point, useCurrent: false }),
        t('watchAreas.form.saved'),
      ),
    ),
    deletePlace: () => applyChange(deleteWatchPlace(id), t('watchAreas.form.deleted')),
  };
}
