import type { HeadingSample, MotionSample, Unsubscribe } from '@/types/device';

export interface SensorService {
  hasMagnetometer(): Promise<boolean>;
  /** The heading of a phone held flat. Needs location permission. */
  watchHeading(
    onSample: (sample: HeadingSample) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Raw vectors, from which the heading of an upright phone is computed. */
  watchMotion(onSample: (sample: MotionSample) => void): Unsubscribe;
}
