import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { AppThunk } from '@/redux/store';

import { useStoredChange } from './useStoredChange';

interface FormCompletion {
  isFinished: boolean;
  /** Stores `change` and closes the screen. After a failed write the screen stays open. */
  finishForm: (change: AppThunk, successMessage: string) => Promise<void>;
}

export function useFormCompletion(): FormCompletion {
  const navigation = useNavigation();
  const applyChange = useStoredChange();
  const [isFinished, setIsFinished] = useState(false);

  // An effect, so that the discard guard has been released before the screen closes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function finishForm(change: AppThunk, successMessage: string): Promise<void> {
    if (await applyChange(change, successMessage)) setIsFinished(true);
  }

  return { isFinished, finishForm };
}
