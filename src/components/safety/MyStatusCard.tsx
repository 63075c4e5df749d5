import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { TitleRow } from '@/components/layout/TitleRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { MAX_MESSAGE_LENGTH, SAFETY_STATUS_KINDS } from '@/constants/safety';
import { useMessageBoard } from '@/hooks/safety/useMessageBoard';
import { useStatusForm } from '@/hooks/safety/useStatusForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { LatestStatusCaption } from './LatestStatusCaption';
import { ResultField } from './ResultField';
import { ShelterField } from './ShelterField';

export function MyStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { openWebBoard } = useMessageBoard();
  const { control, isSubmitting, submitSave, submitShare } = useStatusForm();

  return (
    <Card style={[styles.card, isLargeText && styles.largeTextCard]}>
      <View>
        <TitleRow
          variant="subheading"
          title={t('safety.myStatus.title')}
          accessory={
            <Button
              variant="text"
              icon="time-outline"
              isCompact
              label={t('safety.history.open')}
              onPress={() => navigation.navigate('StatusHistory')}
              style={styles.textButton}
            />
          }
        />
        <ResultField
          control={control}
          name="status"
          accessibilityLabel={t('safety.myStatus.title')}
          options={SAFETY_STATUS_KINDS.map((result) => ({
            result,
            label: t(`safety.statuses.${result}`),
          }))}
        />
      </View>
      <ShelterField control={control} />
      <ControlledTextField
        control={control}
        name="message"
        label={t('safety.myStatus.message')}
        placeholder={t('safety.myStatus.messagePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        hasCounter
        isWrapping
        enterKeyHint="done"
      />
      <View>
        <ButtonRow>
          <Button
            label={t('common.save')}
            isDisabled={isSubmitting}
            onPress={submitSave}
            style={styles.submitButton}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            isDisabled={isSubmitting}
            onPress={submitShare}
            style={styles.submitButton}
          />
        </ButtonRow>
        {/* The store holds the record before its write has succeeded. */}
        {!isSubmitting && <LatestStatusCaption />}
        <Button
          variant="text"
          icon="open-outline"
          isCompact
          label={t('safety.messageBoard.open')}
          onPress={openWebBoard}
          style={styles.textButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  largeTextCard: { paddingHorizontal: spacing.sm },
  // Wider than either label, so that the two buttons line up with the options above.
  submitButton: { minWidth: 112 },
  textButton: { paddingHorizontal: 0 },
});
