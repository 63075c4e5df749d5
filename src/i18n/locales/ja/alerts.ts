import type { JapaneseTranslation } from '../../translationTypes';
import type { alerts as english } from '../en/alerts';

export const alerts: JapaneseTranslation<typeof english> = {};
