import type { JapaneseTranslation } from '../../translationTypes';
import type { safety as english } from '../en/safety';

export const safety: JapaneseTranslation<typeof english> = {};
