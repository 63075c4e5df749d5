import type { PositionFix, Unsubscribe } from '@/types/device';

/** Both methods need location permission. */
export interface LocationService {
  getLastKnownFix(): Promise<PositionFix | null>;
  /** Emits about once a second. `onError` is called when positioning is switched off or fails. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: unknown) => void): Unsubscribe;
}
