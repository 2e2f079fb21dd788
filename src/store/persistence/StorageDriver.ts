import type {StorageError} from '../storageSlice';
import {
  CACHE_SLICE_NAMES,
  deserializeSlice,
  getStorageKey,
  serializeSlice,
  USER_SLICE_NAMES,
  type SliceName,
  type SliceState,
} from './format';

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * The redux-remember driver. On its own, that library discards every key when one
 * read fails and then overwrites them all with defaults. This driver isolates each
 * key's faults, writes only slices that changed, and runs one write at a time.
 */
export class StorageDriver {
  private readonly storage: KeyValueStorage;
  private readonly onErrorChange: (error: StorageError | null) => void;
  /** The state of each slice as last loaded or queued. */
  private readonly knownStates = new Map<SliceName, SliceState>();
  private readonly pendingStates = new Map<SliceName, SliceState>();
  /** Slices whose stored value must not be overwritten, with the reason. */
  private readonly readOnlySlices = new Map<SliceName, StorageError>();
  private hasSaveFailed = false;
  private writeQueue = Promise.resolve();

  constructor(
    storage: KeyValueStorage,
    onErrorChange: (error: StorageError | null) => void,
  ) {
    this.storage = storage;
    this.onErrorChange = onErrorChange;
  }

  /** Loads and validates one slice. Never rejects. */
  async getItem(sliceName: SliceName): Promise<SliceState> {
    let json: string | null = null;
    try {
      json = await this.storage.getItem(getStorageKey(sliceName));
    } catch {
      this.readOnlySlices.set(sliceName, 'load_failed');
    }
    const {state, isNewerVersion} = deserializeSlice(sliceName, json);
    if (isNewerVersion) {
      this.readOnlySlices.set(sliceName, 'newer_version');
    }
    this.knownStates.set(sliceName, state);
    return state;
  }

  /**
   * Queues a write. It returns at once because redux-remember misses a change that
   * is undone while it awaits the write of that change.
   */
  setItem(sliceName: SliceName, state: SliceState): void {
    if (
      this.readOnlySlices.has(sliceName) ||
      this.knownStates.get(sliceName) === state
    ) {
      return;
    }
    this.knownStates.set(sliceName, state);
    this.pendingStates.set(sliceName, state);
    this.writeQueue = this.writeQueue.then(() => this.writePendingSlices());
  }

  /** Returns the current fault of the user's own data. Cache faults are not reported. */
  getError(): StorageError | null {
    const loadError = USER_SLICE_NAMES.map(sliceName =>
      this.readOnlySlices.get(sliceName),
    ).find(error => error !== undefined);
    return loadError ?? (this.hasSaveFailed ? 'save_failed' : null);
  }

  private async writePendingSlices(): Promise<void> {
    const previousError = this.getError();
    this.hasSaveFailed = !(await this.writeUserSlices());
    if (this.getError() !== previousError) {
      this.onErrorChange(this.getError());
    }
    await this.writeCacheSlices();
  }

  /** Returns whether all were written. A failed slice stays pending, so the next write retries it. */
  private async writeUserSlices(): Promise<boolean> {
    let isEveryWritten = true;
    for (const sliceName of USER_SLICE_NAMES) {
      if (!(await this.writeSlice(sliceName))) {
        await Promise.all(CACHE_SLICE_NAMES.map(name => this.dropCache(name)));
        isEveryWritten = (await this.writeSlice(sliceName)) && isEveryWritten;
      }
    }
    return isEveryWritten;
  }

  private async writeCacheSlices(): Promise<void> {
    for (const sliceName of CACHE_SLICE_NAMES) {
      if (!(await this.writeSlice(sliceName))) {
        // The stored value may hold a verdict that has since been removed.
        await this.dropCache(sliceName);
      }
    }
  }

  /** Writes the slice if it is pending. Returns false when the write fails. */
  private async writeSlice(sliceName: SliceName): Promise<boolean> {
    const state = this.pendingStates.get(sliceName);
    if (state === undefined) {
      return true;
    }
    try {
      const json = serializeSlice(state);
      await this.storage.setItem(getStorageKey(sliceName), json);
    } catch {
      return false;
    }
    if (this.pendingStates.get(sliceName) === state) {
      this.pendingStates.delete(sliceName);
    }
    return true;
  }

  /** Deletes a cache from the disk. It stays in memory, and is written again when it next changes. */
  private async dropCache(sliceName: SliceName): Promise<void> {
    this.pendingStates.delete(sliceName);
    if (!this.readOnlySlices.has(sliceName)) {
      // A failed deletion needs no handling: the write that needed the space reports its own failure.
      await this.storage.removeItem(getStorageKey(sliceName)).catch(() => {});
    }
  }
}
