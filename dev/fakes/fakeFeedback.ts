import type { FeedbackService, HapticKind } from '@/services/feedback.service';
import type { Language } from '@/types/device';

export interface FakeFeedback extends FeedbackService {
  utterances: { text: string; language: Language }[];
  haptics: HapticKind[];
  announcements: string[];
  /** True from an utterance until `stopSpeech`. */
  isSpeaking(): boolean;
}

export function createFakeFeedback(): FakeFeedback {
  const utterances: FakeFeedback['utterances'] = [];
  const haptics: HapticKind[] = [];
  const announcements: string[] = [];
  let isSpeaking = false;

  return {
    utterances,
    haptics,
    announcements,
    isSpeaking: () => isSpeaking,
    triggerHaptic: (kind) => void haptics.push(kind),
    announceToScreenReader: (text) => void announcements.push(text),

    speakText(text, language) {
      utterances.push({ text, language });
      isSpeaking = true;
    },

    stopSpeech() {
      isSpeaking = false;
    },
  };
}
