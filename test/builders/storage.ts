import {
  createAppStore,
  selectIsRehydrated,
  type AppStore,
  type KeyValueStorage,
} from '../../src/store';

/** An in-memory AsyncStorage with configurable faults. */
export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** Reads of these keys reject. */
  readonly unreadableKeys = new Set<string>();
  /** A write rejects when the total length of all values would exceed this. */
  capacity = Infinity;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  getTotalLength(): number {
    return [...this.items.values()].reduce(
      (sum, value) => sum + value.length,
      0,
    );
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`cannot read key ${key}`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const addedLength = value.length - (this.items.get(key)?.length ?? 0);
    if (this.getTotalLength() + addedLength > this.capacity) {
      throw new Error(
        `cannot write key ${key}: capacity ${this.capacity} exceeded`,
      );
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

/** Creates a store on `storage` and resolves when it is rehydrated. */
export function buildStore(
  storage: KeyValueStorage = new MemoryStorage(),
): Promise<AppStore> {
  const store = createAppStore(storage);
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectIsRehydrated(store.getState())) {
        unsubscribe();
        // The timer-free delay lets redux-remember subscribe before the caller dispatches.
        void Promise.resolve().then(() => resolve(store));
      }
    });
  });
}

/** Advances Jest's fake timers past the persistence throttle, until every queued write is done. */
export async function flushStorageWrites(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1_000);
}
