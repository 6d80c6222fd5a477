import type { Adapters } from '../../src/platform/adapters';

/**
 * A number selects the Nth counted call from now, starting at 1. A name such as
 * `fileSystem.moveFile` or `sqlite.executeBatch` selects the next call of that method.
 */
type CallSelector = number | string | { name: string; occurrence: number };

interface Fault {
  name: string | null;
  remainingCallCount: number;
  error: Error;
  isCrash: boolean;
}

function resolveSelector(selector: CallSelector) {
  if (typeof selector === 'number') {
    return { name: null, remainingCallCount: selector };
  }
  return typeof selector === 'string'
    ? { name: selector, remainingCallCount: 1 }
    : { name: selector.name, remainingCallCount: selector.occurrence };
}

/** Calls to these adapters are counted. Calls to the others can be selected only by name. */
const COUNTED_CALL = /^(archiver|fileSystem|sqlite)\./;
const SYNCHRONOUS_CALL = /^keyValueStore\./;
const UNINTERCEPTED_METHODS = ['close', 'getFileUri', 'getString', 'subscribeToPress'];

/** Wraps `adapters` for one app process. A selected call fails without having any effect. */
export function createFaultInjector(adapters: Adapters) {
  const calls: string[] = [];
  let pendingFaults: Fault[] = [];
  let hasCrashed = false;

  function findError(name: string): Error | null {
    if (hasCrashed) {
      return new Error(`${name} was called after the simulated crash`);
    }
    const isCounted = COUNTED_CALL.test(name);
    if (isCounted) {
      calls.push(name);
    }
    for (const fault of pendingFaults) {
      if (fault.name === name || (fault.name === null && isCounted)) {
        fault.remainingCallCount -= 1;
      }
    }
    const dueFault = pendingFaults.find(fault => fault.remainingCallCount === 0);
    pendingFaults = pendingFaults.filter(fault => fault.remainingCallCount > 0);
    hasCrashed = dueFault?.isCrash ?? false;
    return dueFault?.error ?? null;
  }

  function interceptCalls<Adapter extends object>(adapterName: string, adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get(target, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function' || UNINTERCEPTED_METHODS.includes(String(key))) {
          return member;
        }
        const name = `${adapterName}.${String(key)}`;
        return (...callArguments: unknown[]) => {
          const error = findError(name);
          if (error !== null && SYNCHRONOUS_CALL.test(name)) {
            throw error;
          }
          return error === null ? member.apply(target, callArguments) : Promise.reject(error);
        };
      },
    });
  }

  const interceptedAdapters: Adapters = {
    ...adapters,
    archiver: interceptCalls('archiver', adapters.archiver),
    filePicker: interceptCalls('filePicker', adapters.filePicker),
    fileSystem: interceptCalls('fileSystem', adapters.fileSystem),
    keyValueStore: interceptCalls('keyValueStore', adapters.keyValueStore),
    pdfPrinter: interceptCalls('pdfPrinter', adapters.pdfPrinter),
    reminderScheduler: interceptCalls('reminderScheduler', adapters.reminderScheduler),
    shareSheet: interceptCalls('shareSheet', adapters.shareSheet),
    sqlite: interceptCalls('sqlite', {
      openConnection: async () => interceptCalls('sqlite', await adapters.sqlite.openConnection()),
    }),
    logger: {
      logError(message, error) {
        if (!hasCrashed) {
          adapters.logger.logError(message, error);
        }
      },
    },
  };

  const faults = {
    /** The names of the counted calls since the launch or the last `reset`. */
    listCalls: () => [...calls],
    getCallCount: () => calls.length,
    hasPendingFault: () => pendingFaults.length > 0,

    failAt(selector: CallSelector, error = new Error('Injected failure')): void {
      pendingFaults.push({ ...resolveSelector(selector), error, isCrash: false });
    },

    /** The selected call and every later call of this process fail. Continue with `relaunch`. */
    crashAt(selector: CallSelector): void {
      const error = new Error('Simulated crash');
      pendingFaults.push({ ...resolveSelector(selector), error, isCrash: true });
    },

    crashNow(): void {
      hasCrashed = true;
    },

    /** Clears the counted calls and the pending faults. */
    reset(): void {
      calls.length = 0;
      pendingFaults = [];
    },
  };

  return { interceptedAdapters, faults };
}
