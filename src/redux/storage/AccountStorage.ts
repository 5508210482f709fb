import type { KeyValueStorage } from '../../services/storage';
import type { StoredRecord } from '../records/recordTypes';
import type { Account } from '../slice/accountSlice';
import { splitIntoBatches } from './splitIntoBatches';
import { ACCOUNT_KEY, getRecordStorageKey, isAccountDataKey } from './storageKeys';

/**
 * Writes the account and its records, one key each. Values stay buffered until their write succeeds,
 * and the account is written last, so the stored cursor is never ahead of the stored records.
 */
export class AccountStorage {
  private readonly buffer = new Map<string, Account | StoredRecord>();
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteSettled: (result: { hasError: boolean }) => void,
  ) {}

  write(account: Account, records: StoredRecord[]): void {
    this.buffer.delete(ACCOUNT_KEY);
    for (const record of records) this.buffer.set(getRecordStorageKey(record), record);
    this.buffer.set(ACCOUNT_KEY, account);
    void this.flush();
  }

  /** Resolves after the buffered values were written or the write failed. */
  flush(): Promise<void> {
    this.lastOperation = this.lastOperation.then(() => this.writeBuffer());
    return this.lastOperation;
  }

  /** The account is removed first: records without an account are never loaded. */
  async erase(): Promise<void> {
    this.buffer.clear();
    await this.lastOperation;
    await this.storage.removeItem(ACCOUNT_KEY);
    const keys = (await this.storage.getAllKeys()).filter(isAccountDataKey);
    for (const batch of splitIntoBatches(keys)) await this.storage.removeMany(batch);
  }

  private async writeBuffer(): Promise<void> {
    if (this.buffer.size === 0) return;
    try {
      for (const batch of splitIntoBatches([...this.buffer])) {
        await this.storage.setMany(
          Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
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
