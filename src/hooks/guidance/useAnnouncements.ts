import { useEffect, useEffectEvent } from 'react';

import {
  type AnnouncementScheduler,
  createAnnouncementScheduler,
  type GuidanceCue,
} from '@/domain/guidance/announcementScheduler';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useStoreSelector } from '@/redux/hooks';

import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = 500;

/** Announces `cue` by speech if that is switched on, or else through a running screen reader. */
export function useAnnouncements(cue: GuidanceCue): void {
  const { feedback } = useServices();
  const language = useLanguage();
  const isActive = useIsScreenActive();
  const isVoiceEnabled = useStoreSelector((state) => state.settings.isVoiceGuidanceEnabled);
  const isScreenReaderEnabled = useStoreSelector((state) => state.device.isScreenReaderEnabled);
  const isEnabled = isActive && (isVoiceEnabled || isScreenReaderEnabled);

  const announceDueText = useEffectEvent((scheduler: AnnouncementScheduler) => {
    const text = scheduler.pollAnnouncement(cue, Date.now());
    if (text === null) return;
    if (isVoiceEnabled) feedback.speakText(text, language);
    else feedback.announceToScreenReader(text);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const scheduler = createAnnouncementScheduler();
    const timer = setInterval(() => announceDueText(scheduler), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      if (isVoiceEnabled) feedback.stopSpeech();
    };
  }, [feedback, isEnabled, isVoiceEnabled]);
}
