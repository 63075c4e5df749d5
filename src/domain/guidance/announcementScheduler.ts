/** A direction that the phone only sweeps through is not announced. */
const DEBOUNCE_MS = 500;
/** An announcement interrupts the previous one, so each is given the time that it takes to say. */
const INSTRUCTION_DURATION_MS = 4_000;
const CONTEXT_DURATION_MS = 5_000;
const PROGRESS_INTERVAL_MS = 15_000;

export interface GuidanceCue {
  /** Identifies what the user must do. It does not change with the distance. */
  actionKey: string;
  /** True when there is no further progress to announce. */
  isFinal: boolean;
  instruction: string;
  /** The target, the mode and the warnings. It is announced only when it changes. */
  context: string;
}

export interface AnnouncementScheduler {
  /** Call it periodically with the current cue. Returns the text that is due, or null. */
  pollAnnouncement(cue: GuidanceCue, nowMs: number): string | null;
}

export function createAnnouncementScheduler(): AnnouncementScheduler {
  let candidate: { actionKey: string; sinceMs: number } | null = null;
  let previous: (GuidanceCue & { startMs: number; endMs: number }) | null = null;

  function isDue(cue: GuidanceCue, nowMs: number): boolean {
    if (previous === null) return true;
    if (nowMs < previous.endMs) return false;
    if (cue.actionKey !== previous.actionKey || cue.context !== previous.context) return true;
    const hasProgress = !cue.isFinal && cue.instruction !== previous.instruction;
    return hasProgress && nowMs - previous.startMs >= PROGRESS_INTERVAL_MS;
  }

  return {
    pollAnnouncement(cue, nowMs) {
      if (candidate?.actionKey !== cue.actionKey) {
        candidate = { actionKey: cue.actionKey, sinceMs: nowMs };
      }
      if (nowMs - candidate.sinceMs < DEBOUNCE_MS || !isDue(cue, nowMs)) return null;

      const hasNewContext = cue.context !== previous?.context;
      const durationMs = INSTRUCTION_DURATION_MS + (hasNewContext ? CONTEXT_DURATION_MS : 0);
      previous = { ...cue, startMs: nowMs, endMs: nowMs + durationMs };
      return hasNewContext ? `${cue.context} ${cue.instruction}` : cue.instruction;
    },
  };
}
