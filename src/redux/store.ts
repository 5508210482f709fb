import {
  combineSlices,
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { ApiClient } from '../api/ApiClient';
import type { CoreServices } from '../services/types';
import { accountSlice } from './slice/accountSlice';
import { aiQuotaSlice } from './slice/aiQuotaSlice';
import { entitlementSlice } from './slice/entitlementSlice';
import { preferencesSlice } from './slice/preferencesSlice';
import { createRecordsState, isRecordsAction, reduceRecords } from './slice/recordsSlice';
import { statusSlice } from './slice/statusSlice';
import type { StorageWriter } from './storage/StorageWriter';
import type { StoredState } from './storage/loadStoredState';
import { PERSIST_CONFIG_KEY } from './storage/storageKeys';

const rootReducer = combineSlices(
  accountSlice,
  aiQuotaSlice,
  entitlementSlice,
  preferencesSlice,
  statusSlice,
  { records: reduceRecords },
);

export interface ThunkContext {
  services: CoreServices;
  api: ApiClient;
  storageWriter: StorageWriter;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<TResult = void> = ThunkAction<TResult, RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createStorageMiddleware(storageWriter: StorageWriter): Middleware<object, RootState> {
  return store => next => action => {
    const previousAccount = store.getState().account;
    const result = next(action);
    const { account } = store.getState();
    const records = isRecordsAction(action) ? action.payload.records : [];
    if (account && (account !== previousAccount || records.length > 0)) {
      storageWriter.writeAccount(account, records);
    }
    return result;
  };
}

export function createAppStore(stored: StoredState, context: ThunkContext): AppStore {
  const { services, storageWriter } = context;
  const reducer = persistReducer<RootState>(
    {
      key: PERSIST_CONFIG_KEY,
      version: 1,
      // redux-persist never repeats a failed write, so its writes join the buffer that Retry flushes.
      storage: {
        getItem: (key: string) => services.storage.getItem(key),
        removeItem: (key: string) => services.storage.removeItem(key),
        setItem: (_key: string, json: string) => storageWriter.writeSettings(json),
      },
      whitelist: ['entitlement', 'preferences'],
      getStoredState: () => Promise.resolve(stored.settings),
      // The default timeout rehydrates empty state after 5 s.
      timeout: 0,
    },
    rootReducer,
  );

  return configureStore({
    reducer,
    // redux-persist's types require every slice, although the reducer fills in the missing ones.
    preloadedState: {
      account: stored.account,
      records: createRecordsState(stored.account ? stored.records : []),
    } as ReturnType<typeof reducer>,
    // The two development checks traverse every record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createStorageMiddleware(storageWriter)),
  });
}
