import type { JapaneseTranslation } from '../../translationTypes';
import type { weather as english } from '../en/weather';

export const weather: JapaneseTranslation<typeof english> = {};
