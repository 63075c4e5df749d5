import type { JapaneseTranslation } from '../../translationTypes';
import type { map as english } from '../en/map';

export const map: JapaneseTranslation<typeof english> = {};
