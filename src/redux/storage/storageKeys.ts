import { getRecordKey, type StoredRecord } from '../records/recordTypes';

export const ACCOUNT_KEY = 'account';
export const RECORD_KEY_PREFIX = 'record:';
export const QUARANTINE_KEY_PREFIX = 'quarantine:';

/** redux-persist stores the small slices under `persist:<key>`. */
export const PERSIST_CONFIG_KEY = 'settings';
export const SETTINGS_KEY = `persist:${PERSIST_CONFIG_KEY}`;

export function getRecordStorageKey(record: Pick<StoredRecord, 'type' | 'id'>): string {
  return `${RECORD_KEY_PREFIX}${getRecordKey(record)}`;
}

export function isAccountDataKey(key: string): boolean {
  return (
    key === ACCOUNT_KEY ||
    key.startsWith(RECORD_KEY_PREFIX) ||
    key.startsWith(QUARANTINE_KEY_PREFIX)
  );
}
