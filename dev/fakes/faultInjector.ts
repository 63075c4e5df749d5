const ANY_KEY = /(?:)/;

type Operation = 'read' | 'write';
type RemoveFault = () => void;

interface Fault {
  operation: Operation;
  keyPattern: RegExp;
  applyFault(key: string): Promise<void>;
}

/** Each fault applies to the keys or paths that match `keyPattern`, by default to all. */
export interface FaultControls {
  failReads(keyPattern?: RegExp): RemoveFault;
  failWrites(keyPattern?: RegExp): RemoveFault;
  /** Matching reads stay pending until the fault is removed. */
  delayReads(keyPattern?: RegExp): RemoveFault;
}

interface FaultInjector {
  controls: FaultControls;
  applyFaults(operation: Operation, key: string): Promise<void>;
}

export function createFaultInjector(): FaultInjector {
  const faults = new Set<Fault>();

  function addFault(fault: Fault): RemoveFault {
    faults.add(fault);
    return () => void faults.delete(fault);
  }

  function addFailure(operation: Operation, keyPattern = ANY_KEY): RemoveFault {
    return addFault({
      operation,
      keyPattern,
      applyFault: (key) => Promise.reject(new Error(`injected ${operation} failure for "${key}"`)),
    });
  }

  function delayReads(keyPattern = ANY_KEY): RemoveFault {
    const pendingReads: (() => void)[] = [];
    const removeFault = addFault({
      operation: 'read',
      keyPattern,
      applyFault: () => new Promise((resolve) => pendingReads.push(resolve)),
    });
    return () => {
      removeFault();
      pendingReads.forEach((resumeRead) => resumeRead());
    };
  }

  return {
    controls: {
      failReads: (keyPattern) => addFailure('read', keyPattern),
      failWrites: (keyPattern) => addFailure('write', keyPattern),
      delayReads,
    },
    async applyFaults(operation, key) {
      for (const fault of faults) {
        if (fault.operation === operation && fault.keyPattern.test(key))
          await fault.applyFault(key);
      }
    },
  };
}
