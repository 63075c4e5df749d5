import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import type { FeedbackService } from '@/services/feedback.service';

import { ignoreFailure } from './ignoreFailure';

function stopSpeech(): void {
  ignoreFailure(Speech.stop());
}

export const feedbackAdapter: FeedbackService = {
  stopSpeech,

  speakText(text, language) {
    // `speak` queues, and a queued direction would be out of date.
    stopSpeech();
    Speech.speak(text, { language, useApplicationAudioSession: false });
  },

  triggerHaptic: (kind) =>
    ignoreFailure(
      kind === 'arrival'
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    ),

  announceToScreenReader: (text) => AccessibilityInfo.announceForAccessibility(text),
};
