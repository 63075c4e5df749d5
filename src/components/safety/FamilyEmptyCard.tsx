import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface FamilyEmptyCardProps {
  onAdd: () => void;
}

/** Shorter than an IllustratedMessage, so that its button is in the first view below My status. */
export function FamilyEmptyCard({ onAdd }: FamilyEmptyCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <View style={styles.message}>
        {!isLargeText && <Illustration name="family" size={72} />}
        <View style={styles.texts}>
          <Typography role="heading" isBold>
            {t('safety.family.emptyTitle')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('safety.family.emptyMessage')}
          </Typography>
        </View>
      </View>
      <Button
        variant="secondary"
        icon="add"
        label={t('safety.family.addContact')}
        onPress={onAdd}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
