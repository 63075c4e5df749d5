/** The text of the permanent notification that Android shows for a foreground service. */
export interface ForegroundServiceText {
  title: string;
  body: string;
}

/** Starts and stops the tasks that the phone entry defines. Every method is idempotent. */
export interface BackgroundService {
  startPeriodicRefresh(): Promise<void>;
  stopPeriodicRefresh(): Promise<void>;
  /** Needs background location permission, and must be called in the foreground. */
  startLocationUpdates(text: ForegroundServiceText): Promise<void>;
  stopLocationUpdates(): Promise<void>;
}
