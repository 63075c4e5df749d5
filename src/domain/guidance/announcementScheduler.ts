/** A direction that the phone only sweeps through is not announced. */
const DEBOUNCE_MS = 500;
/** An announcement interrupts the previous one, so each is given the time that it takes to say. */
const SENTENCE_DURATION_MS = 4_000;
const PROGRESS_INTERVAL_MS = 15_000;

export interface GuidanceCue {
  /** Identifies what the user must do. It does not change with the distance. */
  actionKey: string;
  /** True when there is no further progress to announce. */
  isFinal: boolean;
  instructions: string[];
  /** The target, the mode and the warnings. Each is announced once, when it appears. */
  contextSentences: string[];
}

export interface AnnouncementScheduler {
  /** Call it periodically with the current cue. Returns the text that is due, or null. */
  pollAnnouncement(cue: GuidanceCue, nowMs: number): string | null;
}

export function createAnnouncementScheduler(): AnnouncementScheduler {
  let candidate: { actionKey: string; sinceMs: number } | null = null;
  let previous: (GuidanceCue & { startMs: number; endMs: number }) | null = null;

  function listNewSentences({ contextSentences }: GuidanceCue): string[] {
    return contextSentences.filter((sentence) => !previous?.contextSentences.includes(sentence));
  }

  function isDue(cue: GuidanceCue, nowMs: number): boolean {
    if (previous === null) return true;
    if (nowMs < previous.endMs) return false;
    if (cue.actionKey !== previous.actionKey || listNewSentences(cue).length > 0) return true;
    const hasProgress = !cue.isFinal && cue.instructions.join() !== previous.instructions.join();
    return hasProgress && nowMs - previous.startMs >= PROGRESS_INTERVAL_MS;
  }

  return {
    pollAnnouncement(cue, nowMs) {
      if (candidate?.actionKey !== cue.actionKey) {
        candidate = { actionKey: cue.actionKey, sinceMs: nowMs };
      }
      if (nowMs - candidate.sinceMs < DEBOUNCE_MS || !isDue(cue, nowMs)) return null;

      const sentences = [...listNewSentences(cue), ...cue.instructions];
      previous = { ...cue, startMs: nowMs, endMs: nowMs + sentences.length * SENTENCE_DURATION_MS };
      return sentences.join(' ');
    },
  };
}
