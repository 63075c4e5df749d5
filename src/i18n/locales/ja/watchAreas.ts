import type { JapaneseTranslation } from '../../translationTypes';
import type { watchAreas as english } from '../en/watchAreas';

export const watchAreas: JapaneseTranslation<typeof english> = {};
