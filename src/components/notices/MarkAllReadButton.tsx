import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useStoreDispatch } from '@/redux/hooks';
import { markNoticesRead } from '@/redux/slices/noticesSlice';
import { spacing } from '@/theme';

/** Fewer are quicker to open than to dismiss. */
const MIN_UNREAD_COUNT = 3;

interface MarkAllReadButtonProps {
  unreadIds: string[];
}

export function MarkAllReadButton({ unreadIds }: MarkAllReadButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  if (unreadIds.length < MIN_UNREAD_COUNT) return null;

  return (
    <Button
      variant="text"
      icon="checkmark-done"
      label={t('alerts.list.markAllRead')}
      isCompact
      onPress={() => dispatch(markNoticesRead(unreadIds))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.xs, paddingHorizontal: 0 },
});
