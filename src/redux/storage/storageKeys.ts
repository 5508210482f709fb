import { PROFILE_ID } from '../profile';
import { getRecordKey, type StoredRecord } from '../records/recordTypes';

export const ACCOUNT_KEY = 'account';
/** A copy of the account's user, which identifies the owner of the records if the account is damaged. */
export const OWNER_KEY = 'owner';
export const RECORD_KEY_PREFIX = 'record:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';
export const QUARANTINED_ACCOUNT_KEY = `${QUARANTINE_KEY_PREFIX}${ACCOUNT_KEY}`;

/** redux-persist stores the small slices under `persist:<key>`. */
export const PERSIST_CONFIG_KEY = 'settings';
export const SETTINGS_KEY = `persist:${PERSIST_CONFIG_KEY}`;

export function getRecordStorageKey(record: Pick<StoredRecord, 'type' | 'id'>): string {
  return `${RECORD_KEY_PREFIX}${getRecordKey(record)}`;
}

export const PROFILE_KEY = getRecordStorageKey({ type: 'profile', id: PROFILE_ID });
