import {
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {rememberEnhancer, rememberReducer, type Driver} from 'redux-remember';
import {PERSISTED_SLICE_NAMES} from './persistence/format';
import {StorageDriver, type KeyValueStorage} from './persistence/StorageDriver';
import {rootReducer, type RootState} from './rootReducer';
import {storageSlice} from './storageSlice';

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & {dispatch: AppDispatch};

/**
 * Creates the store and starts loading it from `storage`. Actions dispatched before
 * `selectIsRehydrated` is true are discarded, so mount the screens after that.
 */
export function createAppStore(storage: KeyValueStorage): AppStore {
  const driver = new StorageDriver(storage, error => {
    store.dispatch(storageSlice.actions.setStorageError(error));
  });
  // redux-remember types keys as `string`, and passes only the slice names given to it.
  const persistence = rememberEnhancer(
    driver as Driver,
    PERSISTED_SLICE_NAMES,
    {
      // The driver owns the key names and the format.
      prefix: '',
      serialize: state => state,
      unserialize: state => state,
      // Runs once every slice is loaded; a dispatch at that time would be discarded.
      migrate: (state: RootState): RootState => ({
        ...state,
        storage: {...state.storage, error: driver.getError()},
      }),
    },
  );

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    // These development checks would traverse the whole verdict cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
    enhancers: getDefaultEnhancers => getDefaultEnhancers().concat(persistence),
  });
  return store;
}
