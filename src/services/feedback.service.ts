import type { Language } from '@/types/device';

export type HapticKind = 'alignment' | 'arrival';

/** Output that needs no sight. A device that lacks one of these stays silent. */
export interface FeedbackService {
  /** Interrupts the previous utterance. */
  speakText(text: string, language: Language): void;
  stopSpeech(): void;
  triggerHaptic(kind: HapticKind): void;
  announceToScreenReader(text: string): void;
}
