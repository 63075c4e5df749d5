import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showToast } from '@/components/common/ToastHost';
import { DeleteButton } from '@/components/form/DeleteButton';
import { Card } from '@/components/ui/Card';
import { useStoreDispatch } from '@/redux/hooks';
import { deleteAllData } from '@/redux/thunks/deleteAllData';
import { spacing } from '@/theme';

export function DeleteAllDataButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  // The deletion unmounts this component; the toast host outlives it.
  async function deleteAndReport(): Promise<void> {
    if (await dispatch(deleteAllData())) showToast('success', t('settings.deleteAll.succeeded'));
    else showToast('error', t('settings.deleteAll.failed'));
  }

  return (
    <Card style={styles.card}>
      <DeleteButton
        label={t('settings.deleteAll.action')}
        dialogTitle={t('settings.deleteAll.title')}
        dialogMessage={t('settings.deleteAll.message')}
        onDelete={deleteAndReport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, padding: spacing.xxs },
});
