import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { deduplicateStatus } from '@/domain/safety/statusRules';
import { useStoredChange } from '@/hooks/useStoredChange';
import { useAppStore } from '@/redux/hooks';
import { selectLatestStatus } from '@/redux/slices/safetyStatusesSlice';
import { saveStatus } from '@/redux/thunks/safetyThunks';
import type { SafetyStatus } from '@/types/safety';
import {
  type StatusFormInput,
  statusFormSchema,
  type StatusFormValues,
} from '@/validations/safetyStatuses.schemas';

import { useStatusSharing } from './useStatusSharing';

export type StatusControl = Control<StatusFormInput, unknown, StatusFormValues>;

interface StatusForm {
  control: StatusControl;
  isSubmitting: boolean;
  submitSave: () => Promise<void>;
  submitShare: () => Promise<void>;
}

export function useStatusForm(): StatusForm {
  const { t } = useTranslation();
  const store = useAppStore();
  const applyChange = useStoredChange();
  const shareStatus = useStatusSharing();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(statusFormSchema),
    mode: 'onChange',
    // Nothing is preselected, so that an earlier "Safe" is never sent by accident.
    defaultValues: { status: null, facility: null, message: '' },
  });

  function createRecord(values: StatusFormValues): SafetyStatus {
    const record = { ...values, id: nanoid(), createdAt: new Date().toISOString(), sharedAt: null };
    return deduplicateStatus(record, selectLatestStatus(store.getState()));
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    submitSave: handleSubmit(async (values) => {
      Keyboard.dismiss();
      await applyChange(saveStatus(createRecord(values)), t('safety.myStatus.saved'));
    }),
    submitShare: handleSubmit(async (values) => {
      Keyboard.dismiss();
      const record = createRecord(values);
      // The result is ignored: a full disk must not stop someone from telling their family.
      await applyChange(saveStatus(record));
      await shareStatus(record);
    }),
  };
}
