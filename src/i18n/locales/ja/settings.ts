import type { JapaneseTranslation } from '../../translationTypes';
import type { settings as english } from '../en/settings';

export const settings: JapaneseTranslation<typeof english> = {};
