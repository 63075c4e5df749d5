import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { DiscardChangesGuard } from '@/components/form/DiscardChangesGuard';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { ContactSummary } from '@/components/safety/ContactSummary';
import { ResultField } from '@/components/safety/ResultField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { CHECK_RESULTS, MAX_NOTE_LENGTH } from '@/constants/safety';
import { useCheckLogForm } from '@/hooks/safety/useCheckLogForm';
import { useStoreSelector } from '@/redux/hooks';
import { selectContact } from '@/redux/slices/familySlice';
import type { RootScreenProps } from '@/types/navigation';

export function CheckLogFormScreen({
  navigation,
  route,
}: RootScreenProps<'CheckLogForm'>): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const contact = useStoreSelector((state) => selectContact(state, contactId));
  const { control, hasUnsavedChanges, isSaving, submitForm } = useCheckLogForm(contactId);

  return (
    <StackScreenLayout
      title={t('safety.checkLog.record')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('safety.checkLog.skip')}
            onPress={navigation.goBack}
          />
          <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
        </ButtonRow>
      }>
      {contact && (
        <Card>
          <ContactSummary contact={contact} />
        </Card>
      )}
      <Typography variant="subheading" role="heading">
        {t('safety.checkLog.question')}
      </Typography>
      <ResultField
        control={control}
        name="result"
        accessibilityLabel={t('safety.checkLog.question')}
        options={CHECK_RESULTS.map((result) => ({ result, label: t(`safety.results.${result}`) }))}
      />
      <ControlledTextField
        control={control}
        name="note"
        label={t('safety.checkLog.note')}
        placeholder={t('safety.checkLog.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        hasCounter
        isWrapping
        enterKeyHint="done"
      />
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </StackScreenLayout>
  );
}
