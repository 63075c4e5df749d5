import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormCompletion } from '@/hooks/useFormCompletion';
import { saveCheckLog } from '@/redux/thunks/familyThunks';
import {
  type CheckLogFormInput,
  checkLogFormSchema,
  type CheckLogFormValues,
} from '@/validations/family.schemas';

interface CheckLogForm {
  control: Control<CheckLogFormInput, unknown, CheckLogFormValues>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

export function useCheckLogForm(contactId: string): CheckLogForm {
  const { t } = useTranslation();
  // The id is fixed, so that a double tap on Save cannot add the entry twice.
  const [id] = useState(() => nanoid());
  const { isFinished, finishForm } = useFormCompletion();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(checkLogFormSchema),
    mode: 'onChange',
    defaultValues: { result: null, note: '' },
  });

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isFinished,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit((values) => {
      const checkLog = { id, contactId, ...values, checkedAt: new Date().toISOString() };
      return finishForm(saveCheckLog(checkLog), t('safety.checkLog.saved'));
    }),
  };
}
