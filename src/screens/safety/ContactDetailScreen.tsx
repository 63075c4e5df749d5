import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/form/DeleteButton';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { CheckLogSection } from '@/components/safety/CheckLogSection';
import { ContactActions } from '@/components/safety/ContactActions';
import { ContactSummary } from '@/components/safety/ContactSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useFormCompletion } from '@/hooks/useFormCompletion';
import { useStoreSelector } from '@/redux/hooks';
import { selectContact } from '@/redux/slices/familySlice';
import { deleteContact } from '@/redux/thunks/familyThunks';
import type { RootScreenProps } from '@/types/navigation';

export function ContactDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const contact = useStoreSelector((state) => selectContact(state, contactId));
  const { finishForm } = useFormCompletion();

  // The contact is absent while its deletion is being written and the screen closes.
  if (!contact) {
    return <StackScreenLayout title={t('safety.contact.title')}>{null}</StackScreenLayout>;
  }
  return (
    <StackScreenLayout
      title={t('safety.contact.title')}
      headerAction={
        <IconButton
          icon="create-outline"
          color="primary"
          accessibilityLabel={t('safety.contact.editTitle')}
          onPress={() => navigation.navigate('ContactForm', { contactId })}
        />
      }
      footer={
        <Button
          label={t('safety.checkLog.record')}
          onPress={() => navigation.navigate('CheckLogForm', { contactId })}
        />
      }>
      <Card>
        <ContactSummary contact={contact} />
        <ContactActions contact={contact} />
      </Card>
      <CheckLogSection contactId={contactId} />
      <DeleteButton
        label={t('safety.contact.delete')}
        dialogTitle={t('safety.contact.deleteTitle')}
        dialogMessage={t('safety.contact.deleteMessage', { name: contact.name })}
        onDelete={() => finishForm(deleteContact(contactId), t('safety.contact.deleted'))}
      />
    </StackScreenLayout>
  );
}
