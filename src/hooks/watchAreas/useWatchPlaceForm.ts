import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormCompletion } from '@/hooks/useFormCompletion';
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
  // The id is fixed, so that a double tap on Save cannot add the place twice.
  const [id] = useState(() => place?.id ?? nanoid());
  const { isFinished, finishForm } = useFormCompletion();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(watchPlaceFormSchema),
    defaultValues: {
      label: place?.label ?? '',
      point: place ? { lat: place.lat, lon: place.lon } : null,
    },
  });

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isFinished,
    isSaving: formState.isSubmitting,
    savePlace: handleSubmit(({ label, point }) =>
      finishForm(
        saveWatchPlace({ id, label, ...point, useCurrent: false }),
        t('watchAreas.form.saved'),
      ),
    ),
    deletePlace: () => finishForm(deleteWatchPlace(id), t('watchAreas.form.deleted')),
  };
}
