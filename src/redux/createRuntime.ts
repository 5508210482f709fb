import { persistStore, type Persistor } from 'redux-persist';
import { ApiClient, type SessionEndReason } from '../api/ApiClient';
import { findManifest } from '../services/bundledDataset';
import type { CoreServices } from '../services/types';
import { eraseLocalAccount } from './account';
import { DatasetStore } from './dataset/DatasetStore';
import { statusChanged } from './slice/statusSlice';
import { loadStoredState } from './storage/loadStoredState';
import { StorageWriter } from './storage/StorageWriter';
import { createAppStore, type AppStore } from './store';
import { SyncScheduler } from './sync/SyncScheduler';
import { resetSync } from './sync/syncRecords';

export interface Runtime {
  store: AppStore;
  api: ApiClient;
  sync: SyncScheduler;
  datasetStore: DatasetStore;
  /** Resolves after every buffered change was written to the device, or the write failed. */
  flushStorage: () => Promise<void>;
}

/** Rejects, without writing, when the device's storage cannot be read or fails validation. */
export async function createRuntime(services: CoreServices): Promise<Runtime> {
  const storedState = await loadStoredState(services);

  function handleSessionEnd(reason: SessionEndReason): void {
    if (reason === 'accountDeleted') {
      store.dispatch(eraseLocalAccount()).catch(() => {
        store.dispatch(statusChanged({ hasStorageError: true }));
      });
      return;
    }
    store.dispatch(statusChanged({ isSessionExpired: true }));
    // The backup may lack synced records, so sign-out must ask before it erases them.
    if (reason === 'databaseRestored') void store.dispatch(resetSync());
  }

  const api = new ApiClient(services, handleSessionEnd);
  const storageWriter = new StorageWriter(services.storage, ({ hasError }) => {
    store.dispatch(statusChanged({ hasStorageError: hasError }));
  });
  const store = createAppStore(storedState, { services, api, storageWriter });
  const persistor = await new Promise<Persistor>(resolve => {
    const instance = persistStore(store, null, () => resolve(instance));
  });

  return {
    store,
    api,
    sync: new SyncScheduler(store, services),
    datasetStore: new DatasetStore(api, services, findManifest(services.bundledDataset)),
    flushStorage: async () => {
      await Promise.all([storageWriter.flush(), persistor.flush()]);
    },
  };
}
