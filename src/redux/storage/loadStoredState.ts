import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import type { CoreServices } from '../../services/types';
import { StoredRecordSchema, type StoredRecord } from '../records/recordTypes';
import { AccountSchema, type Account } from '../slice/accountSlice';
import { EntitlementStateSchema } from '../slice/entitlementSlice';
import { PreferencesSchema } from '../slice/preferencesSlice';
import { fromJson } from './fromJson';
import { recoverAccount } from './recoverAccount';
import { splitIntoBatches } from './splitIntoBatches';
import {
  ACCOUNT_KEY,
  PROFILE_KEY,
  QUARANTINE_KEY_PREFIX,
  RECORD_KEY_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';

/** redux-persist serializes each slice separately, then the object that holds them. */
const SettingsSchema = v.object({
  preferences: fromJson(PreferencesSchema),
  entitlement: fromJson(EntitlementStateSchema),
  _persist: fromJson(v.object({ version: v.number(), rehydrated: v.boolean() })),
});

const StoredSettings = fromJson(SettingsSchema);
const StoredAccount = fromJson(AccountSchema);
const StoredRecordValue = fromJson(StoredRecordSchema);

export interface StoredState {
  account: Account | null;
  records: StoredRecord[];
  settings: v.InferOutput<typeof SettingsSchema> | undefined;
}

export class InvalidStorageError extends Error {
  constructor(readonly invalidEntries: Record<string, string>) {
    super(`Stored values failed validation: ${Object.keys(invalidEntries).join(', ')}`);
  }
}

/** Reads and validates everything before the store exists, so a failure can overwrite nothing. */
export async function loadStoredState(
  services: Pick<CoreServices, 'storage' | 'tokenStore'>,
): Promise<StoredState> {
  const { storage } = services;
  const recordKeys = (await storage.getAllKeys()).filter(key => key.startsWith(RECORD_KEY_PREFIX));
  const values: Record<string, string | null> = {};
  for (const keys of splitIntoBatches([ACCOUNT_KEY, SETTINGS_KEY, ...recordKeys])) {
    Object.assign(values, await storage.getMany(keys));
  }
  const invalidEntries: Record<string, string> = {};

  function parseValue<TOutput>(
    key: string,
    schema: v.GenericSchema<string, TOutput>,
  ): TOutput | undefined {
    const value = values[key];
    if (value === null || value === undefined) return undefined;
    const result = v.safeParse(schema, value);
    if (result.success) return result.output;
    invalidEntries[key] = value;
    return undefined;
  }

  const state = {
    account: parseValue(ACCOUNT_KEY, StoredAccount) ?? null,
    records: recordKeys.flatMap(key => parseValue(key, StoredRecordValue) ?? []),
    settings: parseValue(SETTINGS_KEY, StoredSettings),
  };
  if (Object.keys(invalidEntries).length > 0) throw new InvalidStorageError(invalidEntries);
  return { ...state, account: state.account ?? (await recoverAccount(services)) };
}

/** Moves invalid values to quarantine keys, and rewinds the cursor so that the server's copies are pulled. */
export async function quarantineInvalidValues(
  storage: KeyValueStorage,
  { invalidEntries }: InvalidStorageError,
): Promise<void> {
  const entries = Object.fromEntries(
    Object.entries(invalidEntries).map(([key, value]) => [`${QUARANTINE_KEY_PREFIX}${key}`, value]),
  );
  const account = v.safeParse(StoredAccount, await storage.getItem(ACCOUNT_KEY));
  if (account.success) {
    // A null cursor defers profile setup, which would overwrite the server's profile, until after the pull.
    const isPullRequired = account.output.cursor === null || PROFILE_KEY in invalidEntries;
    entries[ACCOUNT_KEY] = JSON.stringify({ ...account.output, cursor: isPullRequired ? null : 0 });
  }
  await storage.setMany(entries);
  await storage.removeMany(Object.keys(invalidEntries));
}
