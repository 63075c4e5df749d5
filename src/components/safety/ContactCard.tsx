import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectLatestCheckLog } from '@/redux/slices/familySlice';
import { spacing } from '@/theme';
import type { FamilyContact } from '@/types/safety';

import { ContactActions } from './ContactActions';
import { ContactSummary } from './ContactSummary';

interface ContactCardProps {
  contact: FamilyContact;
  nowMs: number;
}

export function ContactCard({ contact, nowMs }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const checkLog = useStoreSelector((state) => selectLatestCheckLog(state, contact.id));
  const checkText = checkLog
    ? t('safety.family.checkedAt', { time: formatRecentTime(checkLog.checkedAt, language, nowMs) })
    : t('safety.family.notChecked');
  const spokenFacts = [
    contact.name,
    contact.relation,
    checkLog && t(`safety.results.${checkLog.result}`),
    checkText,
  ];

  return (
    <Card>
      <Touchable
        accessibilityLabel={spokenFacts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
        style={styles.header}>
        <ContactSummary contact={contact} detail={checkText} result={checkLog?.result} />
        <Icon name="chevron-forward" color="textSecondary" />
      </Touchable>
      <ContactActions contact={contact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
