import { persistStore, type Persistor } from 'redux-persist';
import { ApiClient, type SessionEndReason } from '../api/ApiClient';
import { findManifest } from '../services/bundledDataset';
import type { CoreServices } from '../services/types';
import { eraseLocalAccount } from './account';
import { DatasetStore } from './dataset/DatasetStore';
import { statusChanged } from './slice/statusSlice';
import { AccountStorage } from './storage/AccountStorage';
import { loadStoredState } from './storage/loadStoredState';
import { createAppStore, type AppStore } from './store';
import { SyncScheduler } from './sync/SyncScheduler';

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
  const storedState = await loadStoredState(services.storage);

  function reportStorageError(): void {
    store.dispatch(statusChanged({ hasStorageError: true }));
  }

  function handleSessionEnd(reason: SessionEndReason): void {
    if (reason === 'account_deleted') store.dispatch(eraseLocalAccount()).catch(reportStorageError);
    else store.dispatch(statusChanged({ isSessionExpired: true }));
  }

  const api = new ApiClient(services, handleSessionEnd);
  const accountStorage = new AccountStorage(services.storage, ({ hasError }) => {
    store.dispatch(statusChanged({ hasStorageError: hasError }));
  });
  const store = createAppStore(storedState, { services, api, accountStorage }, reportStorageError);
  const persistor = await new Promise<Persistor>(resolve => {
    const instance = persistStore(store, null, () => resolve(instance));
  });

  return {
    store,
    api,
    sync: new SyncScheduler(store, services),
    datasetStore: new DatasetStore(api, services, findManifest(services.bundledDataset)),
    flushStorage: async () => {
      await Promise.all([accountStorage.flush(), persistor.flush()]);
    },
  };
}
