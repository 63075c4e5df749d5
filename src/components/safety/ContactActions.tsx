import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Typography } from '@/components/ui/Typography';
import { formatPhoneNumber } from '@/domain/safety/phoneNumber';
import { useContactActions } from '@/hooks/safety/useContactActions';
import { spacing } from '@/theme';
import type { FamilyContact } from '@/types/safety';

interface ContactActionsProps {
  contact: FamilyContact;
}

export function ContactActions({ contact }: ContactActionsProps): ReactElement {
  const { t } = useTranslation();
  const {
    isBoardDialogVisible,
    isNumberCopied,
    openBoardDialog,
    closeBoardDialog,
    checkOnContact,
  } = useContactActions(contact);
  const { name, phone } = contact;

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="call"
          isCompact
          style={styles.button}
          label={t('safety.family.call')}
          accessibilityLabel={t('safety.family.callContact', { name })}
          onPress={() => checkOnContact('call')}
        />
        <Button
          variant="secondary"
          icon="chatbubble"
          isCompact
          style={styles.button}
          label={t('safety.family.sms')}
          accessibilityLabel={t('safety.family.smsContact', { name })}
          onPress={() => checkOnContact('sms')}
        />
        <Button
          variant="secondary"
          icon="search"
          isCompact
          style={styles.button}
          label={t('safety.family.board')}
          accessibilityLabel={t('safety.family.boardContact', { name })}
          onPress={openBoardDialog}
        />
      </ButtonRow>
      <Dialog
        isVisible={isBoardDialogVisible}
        title={t('safety.messageBoard.checkTitle')}
        message={t(`safety.messageBoard.${isNumberCopied ? 'copied' : 'notCopied'}`, {
          phoneNumber: formatPhoneNumber(phone),
        })}
        onClose={closeBoardDialog}>
        <Button
          icon="open-outline"
          label={t('safety.messageBoard.openWeb')}
          onPress={() => checkOnContact('webBoard')}
        />
        <Button
          variant="secondary"
          icon="call"
          label={t('safety.messageBoard.listen')}
          onPress={() => checkOnContact('voiceBoard')}
        />
        <Typography variant="caption" color="textSecondary">
          {t('safety.messageBoard.listenSteps')}
        </Typography>
        <Button variant="text" label={t('common.cancel')} onPress={closeBoardDialog} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the three buttons on one row of a 320-point screen.
  button: { paddingHorizontal: spacing.xxs },
});
