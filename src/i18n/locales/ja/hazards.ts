import type { JapaneseTranslation } from '../../translationTypes';
import type { hazards as english } from '../en/hazards';

export const hazards: JapaneseTranslation<typeof english> = {};
