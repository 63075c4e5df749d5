import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import { feedbackAdapter } from './feedback.adapter';

jest.mock('expo-haptics');
jest.mock('expo-speech');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Speech.stop).mockResolvedValue();
  jest.mocked(Haptics.impactAsync).mockResolvedValue();
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();
});

describe('feedbackAdapter', () => {
  it('speaks in the given language', () => {
    feedbackAdapter.speakText('右です', 'ja');

    expect(Speech.speak).toHaveBeenCalledWith(
      '右です',
      expect.objectContaining({ language: 'ja' }),
    );
  });

  it('interrupts the previous utterance', () => {
    feedbackAdapter.speakText('Turn right', 'en');

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('marks alignment with one impact', () => {
    feedbackAdapter.triggerHaptic('alignment');

    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
  });

  it('marks arrival with the success pattern', () => {
    feedbackAdapter.triggerHaptic('arrival');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('announces text to the screen reader', () => {
    feedbackAdapter.announceToScreenReader('Arrived');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Arrived');
  });
});
