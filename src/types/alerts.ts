import type { MeasuredFacility } from '@/domain/facilities/facilityIndex';

import type { AreaGeometry, HazardType, PublishedNotice } from './api';
import type { NoticeState, UserPlace } from './notices';

export type AlertLevel = 1 | 2 | 3 | 4 | 5;

export type EndedNoticeState = Exclude<NoticeState, 'active' | 'cancellation'>;

export interface CoverageInputs {
  places: UserPlace[];
  /** Null without a data pack. */
  cityBoundary: AreaGeometry | null;
  /** False also for a stale or approximate fix, which cannot place the user outside an area. */
  isPositionKnown: boolean;
}

/** An active notice that the Map shows as a banner. */
export interface LocalAlert {
  notice: PublishedNotice;
  /** Empty when the app cannot tell whether `notice` covers the user. */
  coveredPlaces: UserPlace[];
}

export type AdviceInstruction = 'upperFloor' | 'upperFloorNow' | 'highGround';

export type AdviceStep = AdviceInstruction | 'facility';

/** What to do, and where to go, at one covered place. */
export interface EvacuationAdvice {
  place: UserPlace;
  /** The notice that takes precedence among those that cover `place`. */
  notice: PublishedNotice;
  /** In display order. */
  steps: AdviceStep[];
  /** The hazards that `destination` was chosen for. */
  hazardTypes: HazardType[];
  destination: MeasuredFacility | null;
}

export interface UnavailableStatus {
  openStatus: 'closed' | 'full';
  updatedAt: string;
}

/** Keyed by facility id. */
export type UnavailableStatuses = ReadonlyMap<string, UnavailableStatus>;
