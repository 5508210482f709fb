import type { KeyValueStorage } from '../../services/storage';
import type { StoredRecord } from '../records/recordTypes';
import type { Account } from '../slice/accountSlice';
import { splitIntoBatches } from './splitIntoBatches';
import {
  ACCOUNT_KEY,
  getRecordStorageKey,
  OWNER_KEY,
  QUARANTINE_KEY_PREFIX,
  QUARANTINED_ACCOUNT_KEY,
  RECORD_KEY_PREFIX,
  SETTINGS_KEY,
} from './storageKeys';

function serializeValue(value: object | string): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/**
 * Writes the settings, the account and its records, one key each. Values stay buffered until their write succeeds,
 * and the account is written last, so the stored cursor is never ahead of the stored records.
 */
export class StorageWriter {
  private readonly buffer = new Map<string, object | string>();
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteSettled: (result: { hasError: boolean }) => void,
  ) {}

  writeAccount(account: Account, records: StoredRecord[]): void {
    this.buffer.delete(ACCOUNT_KEY);
    for (const record of records) this.buffer.set(getRecordStorageKey(record), record);
    this.buffer.set(OWNER_KEY, account.user);
    this.buffer.set(ACCOUNT_KEY, account);
    void this.flush();
  }

  writeSettings(json: string): Promise<void> {
    this.buffer.set(SETTINGS_KEY, json);
    return this.flush();
  }

  /** Resolves after the buffered values were written or the write failed. */
  flush(): Promise<void> {
    this.lastOperation = this.lastOperation.then(() => this.writeBuffer());
    return this.lastOperation;
  }

  /** The keys that identify the owner are removed first: records without an owner are never loaded. */
  async eraseAccount(): Promise<void> {
    for (const key of this.buffer.keys()) if (key !== SETTINGS_KEY) this.buffer.delete(key);
    await this.lastOperation;
    await this.storage.removeMany([ACCOUNT_KEY, OWNER_KEY, QUARANTINED_ACCOUNT_KEY]);
    const keys = (await this.storage.getAllKeys()).filter(
      key => key.startsWith(RECORD_KEY_PREFIX) || key.startsWith(QUARANTINE_KEY_PREFIX),
    );
    for (const batch of splitIntoBatches(keys)) await this.storage.removeMany(batch);
  }

  private async writeBuffer(): Promise<void> {
    if (this.buffer.size === 0) return;
    try {
      for (const batch of splitIntoBatches([...this.buffer])) {
        await this.storage.setMany(
          Object.fromEntries(batch.map(([key, value]) => [key, serializeValue(value)])),
        );
        for (const [key, value] of batch) {
          if (this.buffer.get(key) === value) this.buffer.delete(key);
        }
      }
      this.onWriteSettled({ hasError: false });
    } catch {
      this.onWriteSettled({ hasError: true });
    }
  }
}
