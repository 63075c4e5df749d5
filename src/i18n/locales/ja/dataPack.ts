import type { JapaneseTranslation } from '../../translationTypes';
import type { dataPack as english } from '../en/dataPack';

export const dataPack: JapaneseTranslation<typeof english> = {};
