import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { type Control, useForm, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/domain/safety/phoneNumber';
import { useFormCompletion } from '@/hooks/useFormCompletion';
import { useStoreSelector } from '@/redux/hooks';
import { selectContact } from '@/redux/slices/familySlice';
import { saveContact } from '@/redux/thunks/familyThunks';
import { contactFormSchema, type ContactFormValues } from '@/validations/family.schemas';

interface ContactForm {
  control: Control<ContactFormValues>;
  setFocus: UseFormSetFocus<ContactFormValues>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

/** Edits the contact with `contactId`, or a new contact without one. */
export function useContactForm(contactId: string | undefined): ContactForm {
  const { t } = useTranslation();
  // The id is fixed, so that a double tap on Save cannot add the contact twice.
  const [id] = useState(() => contactId ?? nanoid());
  const contact = useStoreSelector((state) => selectContact(state, id));
  const { isFinished, finishForm } = useFormCompletion();
  const { name = '', phone = '', relation = '' } = contact ?? {};
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { name, phone: formatPhoneNumber(phone), relation },
  });

  return {
    control,
    setFocus,
    hasUnsavedChanges: formState.isDirty && !isFinished,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit((values) =>
      finishForm(saveContact({ id, ...values }), t('safety.contact.saved')),
    ),
  };
}
