import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED} from 'redux-remember';

/**
 * A fault that concerns the user's own data, not the caches:
 * - `load_failed`: a key could not be read, so changes to it are not saved until a restart.
 * - `newer_version`: a newer app version wrote a key, so changes to it are not saved.
 * - `save_failed`: a write failed even without the caches. It is retried with the next write.
 */
export type StorageError = 'load_failed' | 'newer_version' | 'save_failed';

export interface StorageState {
  isRehydrated: boolean;
  error: StorageError | null;
}

const initialState: StorageState = {isRehydrated: false, error: null};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStorageError(storage, action: PayloadAction<StorageError | null>): void {
      storage.error = action.payload;
    },
  },
  extraReducers(builder): void {
    builder.addCase(REMEMBER_REHYDRATED, storage => {
      storage.isRehydrated = true;
    });
  },
});
