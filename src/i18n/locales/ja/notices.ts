import type { JapaneseTranslation } from '../../translationTypes';
import type { notices as english } from '../en/notices';

export const notices: JapaneseTranslation<typeof english> = {};
