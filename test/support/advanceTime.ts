import { act } from '@testing-library/react-native';

/** React renders between steps, so a timer that an effect sets also fires within the duration. */
const STEP_COUNT = 5;

/** Advances the fake clock, and lets the resulting promises and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const stepMs = Math.floor((durationMs + stepIndex) / STEP_COUNT);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}
