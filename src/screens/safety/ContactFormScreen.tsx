import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Button } from '@/components/ui/Button';
import { MAX_NAME_LENGTH, MAX_RELATION_LENGTH } from '@/constants/safety';
import { useContactForm } from '@/hooks/safety/useContactForm';
import type { RootScreenProps } from '@/types/navigation';

export function ContactFormScreen({ route }: RootScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const { control, setFocus, savedName, hasUnsavedChanges, isSaving, submitForm, removeContact } =
    useContactForm(contactId);

  return (
    <StackScreenLayout
      title={t(contactId ? 'safety.contact.editTitle' : 'safety.contact.addTitle')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}>
      <ControlledTextField
        control={control}
        name="name"
        label={t('safety.contact.name')}
        placeholder={t('safety.contact.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        isWrapping
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relation')}
      />
      <ControlledTextField
        control={control}
        name="relation"
        label={t('safety.contact.relation')}
        placeholder={t('safety.contact.relationPlaceholder')}
        maxLength={MAX_RELATION_LENGTH}
        isWrapping
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <ControlledTextField
        control={control}
        name="phone"
        label={t('safety.contact.phone')}
        placeholder={t('safety.contact.phonePlaceholder')}
        inputMode="tel"
      />
      {contactId ? (
        <DeleteButton
          label={t('safety.contact.delete')}
          dialogTitle={t('safety.contact.deleteTitle')}
          dialogMessage={t('safety.contact.deleteMessage', { name: savedName })}
          onDelete={removeContact}
        />
      ) : null}
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </StackScreenLayout>
  );
}
