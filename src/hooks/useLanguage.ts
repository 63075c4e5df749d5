import { createContext, use } from 'react';

import type { Language } from '@/types/device';

/** A context, so that each text element does not need its own store subscription. */
export const LanguageContext = createContext<Language>('ja');

export function useLanguage(): Language {
  return use(LanguageContext);
}
