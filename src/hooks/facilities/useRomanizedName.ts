import { useMemo } from 'react';

import { romanizeReading } from '@/domain/facilities/romanization';
import { useLanguage } from '@/hooks/useLanguage';
import type { Facility } from '@/types/api';

/** Empty in Japanese, and when the city publishes no reading. */
export function useRomanizedName({ nameKana }: Facility): string {
  const language = useLanguage();
  return useMemo(() => (language === 'en' ? romanizeReading(nameKana) : ''), [language, nameKana]);
}
