import { useLanguage } from '@/hooks/useLanguage';
import { useStoreDispatch } from '@/redux/hooks';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { requestPermission } from '@/redux/thunks/deviceThunks';
import type { Language, PermissionKind } from '@/types/device';

interface Onboarding {
  otherLanguage: Language;
  switchLanguage: () => void;
  /** Resolves whatever the answer, and also when the OS prompt fails: no permission is required. */
  promptForPermission: (kind: PermissionKind) => Promise<void>;
  completeOnboarding: () => void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useStoreDispatch();
  const otherLanguage = useLanguage() === 'ja' ? 'en' : 'ja';

  return {
    otherLanguage,
    switchLanguage: () => dispatch(updateSettings({ language: otherLanguage })),
    async promptForPermission(kind) {
      await Promise.allSettled([dispatch(requestPermission(kind))]);
    },
    completeOnboarding: () => dispatch(updateSettings({ hasCompletedOnboarding: true })),
  };
}
