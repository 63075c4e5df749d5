/** Twice the shortest interval of the background task. */
const MAX_CONTACT_AGE_MS = 30 * 60_000;

export type ReadinessItem =
  'offlineData' | 'notifications' | 'backgroundLocation' | 'pushConnection' | 'lastContact';
export type ReadinessState = 'ready' | 'pending' | 'needsFix';
export type Readiness = Record<ReadinessItem, ReadinessState>;

export interface ReadinessInputs {
  isPackLoaded: boolean;
  /** The pack is being read or installed. */
  isPackPending: boolean;
  areNotificationsAllowed: boolean;
  isEvacuationCategoryEnabled: boolean;
  isWatchingInBackground: boolean;
  isOnline: boolean;
  pushStatus: 'connected' | 'connecting' | 'disconnected';
  lastContactAt: string | null;
  nowMs: number;
}

function getReadinessState(isReady: boolean, isPending = false): ReadinessState {
  if (isReady) return 'ready';
  return isPending ? 'pending' : 'needsFix';
}

export function assessReadiness(inputs: ReadinessInputs): Readiness {
  const { isOnline, pushStatus, lastContactAt, nowMs } = inputs;
  const isConnecting = isOnline && pushStatus === 'connecting';
  const hasRecentContact =
    lastContactAt !== null && nowMs - Date.parse(lastContactAt) <= MAX_CONTACT_AGE_MS;

  return {
    offlineData: getReadinessState(inputs.isPackLoaded, inputs.isPackPending),
    notifications: getReadinessState(
      inputs.areNotificationsAllowed && inputs.isEvacuationCategoryEnabled,
    ),
    backgroundLocation: getReadinessState(inputs.isWatchingInBackground),
    // A socket can stay open for some time after the network has gone.
    pushConnection: getReadinessState(isOnline && pushStatus === 'connected', isConnecting),
    lastContact: getReadinessState(hasRecentContact, isConnecting),
  };
}

export function countItemsInState(readiness: Readiness, state: ReadinessState): number {
  return Object.values(readiness).filter((itemState) => itemState === state).length;
}
