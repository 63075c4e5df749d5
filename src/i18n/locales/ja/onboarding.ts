import type { JapaneseTranslation } from '../../translationTypes';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: JapaneseTranslation<typeof english> = {};
