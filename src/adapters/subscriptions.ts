import type { Unsubscribe } from '@/types/device';

/** Lets a caller unsubscribe before the native subscription has started. */
export function createUnsubscribe(
  pendingSubscription: Promise<{ remove(): void }>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const settledSubscription = pendingSubscription.catch((error) => void onError(error));
  return () => void settledSubscription.then((subscription) => subscription?.remove());
}

/** Returns a listener that passes on only the values that differ from the previous one. */
export function skipRepeatedValues<Value>(
  listener: (value: Value) => void,
  initialValue?: Value,
): (value: Value) => void {
  let previousValue = initialValue;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}
