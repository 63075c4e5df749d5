import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DeletePlaceButtonProps {
  placeLabel: string;
  onDelete: () => void;
}

export function DeletePlaceButton({ placeLabel, onDelete }: DeletePlaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        isCompact
        label={t('watchAreas.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('watchAreas.form.deleteTitle', { label: placeLabel })}
        message={t('watchAreas.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
