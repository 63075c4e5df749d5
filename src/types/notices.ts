import type { Coordinate } from './api';

/**
 * `superseded` was raised or corrected by a later notice, and `lifted` was ended by a cancellation.
 * `cancellation` is the notice that lifts another.
 */
export type NoticeState = 'active' | 'expired' | 'superseded' | 'lifted' | 'cancellation';

/** The device holds every notice up to `cursor` that is city-wide or for one of `meshCodes`. */
export interface FeedPosition {
  cursor: string;
  meshCodes: string[];
}

export interface WatchArea extends Coordinate {
  id: string;
  /** Empty when `useCurrent` is set. */
  label: string;
  meshCode: string;
  useCurrent: boolean;
}

/** The user's position or a saved place. */
export type UserPlace = Pick<WatchArea, 'label' | 'lat' | 'lon' | 'useCurrent'>;
