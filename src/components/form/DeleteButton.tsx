import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';

interface DeleteButtonProps {
  label: string;
  /** Shows only the icon, for a list row; `label` is then the accessible name. */
  isIconOnly?: boolean;
  dialogTitle: string;
  dialogMessage: string;
  onDelete: () => void;
}

/** Calls `onDelete` after the user has confirmed. */
export function DeleteButton({
  label,
  isIconOnly = false,
  dialogTitle,
  dialogMessage,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openDialog = (): void => setIsConfirming(true);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={label}
          onPress={openDialog}
        />
      ) : (
        <Button
          variant="dangerText"
          icon="trash-outline"
          isCompact
          label={label}
          onPress={openDialog}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
