import { useEffect } from 'react';

import { useServices } from './useServices';

/** Announces `text` whenever it changes. On a phone, `role="alert"` alone announces nothing. */
export function useScreenReaderAnnouncement(text: string | null | undefined): void {
  const { feedback } = useServices();

  useEffect(() => {
    if (text) feedback.announceToScreenReader(text);
  }, [feedback, text]);
}
