import { CommonActions, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { AppThunk } from '@/redux/store';

import { useStoredChange } from './useStoredChange';

interface FormCompletion {
  isFinished: boolean;
  /**
   * Stores `change` and closes the screen with `closeAction`, by default Back. After a failed write
   * the screen stays open.
   */
  finishForm: (
    change: AppThunk,
    successMessage: string,
    closeAction?: NavigationAction,
  ) => Promise<void>;
}

export function useFormCompletion(): FormCompletion {
  const navigation = useNavigation();
  const applyChange = useStoredChange();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  // An effect, so that the discard guard has been released before the screen closes.
  useEffect(() => {
    if (pendingAction) navigation.dispatch(pendingAction);
  }, [navigation, pendingAction]);

  async function finishForm(
    change: AppThunk,
    successMessage: string,
    closeAction: NavigationAction = CommonActions.goBack(),
  ): Promise<void> {
    const isStored = await applyChange(change, successMessage);
    // The first action is kept, so that a double tap does not close a second screen.
    if (isStored) setPendingAction((action) => action ?? closeAction);
  }

  return { isFinished: pendingAction !== null, finishForm };
}
