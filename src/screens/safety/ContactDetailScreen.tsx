import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { CheckLogSection } from '@/components/safety/CheckLogSection';
import { ContactActions } from '@/components/safety/ContactActions';
import { ContactSummary } from '@/components/safety/ContactSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useStoreSelector } from '@/redux/hooks';
import { selectContact } from '@/redux/slices/familySlice';
import type { RootScreenProps } from '@/types/navigation';

export function ContactDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const contact = useStoreSelector((state) => selectContact(state, contactId));

  // The contact is absent while the edit form deletes it and both screens close.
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
    </StackScreenLayout>
  );
}
