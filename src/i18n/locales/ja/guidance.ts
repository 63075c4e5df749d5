import type { JapaneseTranslation } from '../../translationTypes';
import type { guidance as english } from '../en/guidance';

export const guidance: JapaneseTranslation<typeof english> = {};
