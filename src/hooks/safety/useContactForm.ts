import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { type Control, useForm, type UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/domain/safety/phoneNumber';
import { useFormCompletion } from '@/hooks/useFormCompletion';
import { useStoreSelector } from '@/redux/hooks';
import { selectContact } from '@/redux/slices/familySlice';
import { deleteContact, saveContact } from '@/redux/thunks/familyThunks';
import { contactFormSchema, type ContactFormValues } from '@/validations/family.schemas';

interface ContactForm {
  control: Control<ContactFormValues>;
  setFocus: UseFormSetFocus<ContactFormValues>;
  /** The name when the form opened. */
  savedName: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
  /** Also closes the contact's detail screen, which is under the form. */
  removeContact: () => Promise<void>;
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
    savedName: formState.defaultValues?.name ?? '',
    hasUnsavedChanges: formState.isDirty && !isFinished,
    isSaving: formState.isSubmitting,
    submitForm: handleSubmit((values) =>
      finishForm(saveContact({ id, ...values }), t('safety.contact.saved')),
    ),
    removeContact: () =>
      finishForm(deleteContact(id), t('safety.contact.deleted'), StackActions.popToTop()),
  };
}
