import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TitleRow } from '@/components/layout/TitleRow';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { MAX_CONTACT_COUNT } from '@/constants/safety';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStoreSelector } from '@/redux/hooks';
import { selectContacts } from '@/redux/slices/familySlice';
import { spacing } from '@/theme';

import { ContactCard } from './ContactCard';
import { FamilyEmptyCard } from './FamilyEmptyCard';

export function FamilySection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const contacts = useStoreSelector(selectContacts);
  const isUnreadable = useStoreSelector((state) => state.storageFaults.family === 'read');
  const isEmpty = contacts.length === 0;
  const isFull = contacts.length >= MAX_CONTACT_COUNT;
  const openContactForm = (): void => navigation.navigate('ContactForm', {});

  // The tab's StorageFaultCallout explains this; an empty state would suggest that the contacts are lost.
  if (isUnreadable) return null;
  return (
    <View>
      <TitleRow
        variant="subheading"
        title={t('safety.family.title')}
        accessory={
          !isEmpty &&
          !isFull && (
            <Button
              variant="text"
              icon="add"
              isCompact
              label={t('safety.family.add')}
              accessibilityLabel={t('safety.family.addContact')}
              onPress={openContactForm}
              style={styles.addButton}
            />
          )
        }
      />
      <View style={styles.cards}>
        {isFull && (
          <Callout
            tone="neutral"
            message={t('safety.family.limitReached', { maxCount: MAX_CONTACT_COUNT })}
          />
        )}
        {contacts.map((contact) => (
          <ContactCard key={contact.id} contact={contact} nowMs={nowMs} />
        ))}
        {isEmpty && <FamilyEmptyCard onAdd={openContactForm} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: 0 },
  cards: { gap: spacing.sm },
});
