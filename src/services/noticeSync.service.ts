import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '@/types/device';

/** Runs one task at a time. All calls made while a task runs share one further run. */
interface CoalescingQueue<Result> {
  runTask(task: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

/** The locks and listeners that the notice thunks of one store share. */
export interface NoticeSyncService {
  /** Held while stored notices are loaded, and while a batch is added and its notifications shown. */
  deliveryMutex: Mutex;
  fetchQueue: CoalescingQueue<boolean>;
  subscriptionQueue: CoalescingQueue<void>;
  /** Empty while live delivery is stopped. */
  listenerSubscriptions: Unsubscribe[];
}

function createCoalescingQueue<Result>(): CoalescingQueue<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;

  return {
    runTask(task) {
      queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return task();
      });
      return queuedRun;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}

export function createNoticeSyncService(): NoticeSyncService {
  return {
    deliveryMutex: new Mutex(),
    fetchQueue: createCoalescingQueue(),
    subscriptionQueue: createCoalescingQueue(),
    listenerSubscriptions: [],
  };
}
