import type { KeyValueStorage } from '../../services/storage';
import { isAccountDataKey } from './storageKeys';

/**
 * Writes the account and its records, one key each, in order. A failed batch stays buffered and is
 * part of the next one, so the stored cursor is never ahead of the stored records.
 */
export class AccountStorage {
  private readonly buffer = new Map<string, unknown>();
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteSettled: (result: { hasError: boolean }) => void,
  ) {}

  write(entries: [key: string, value: unknown][]): void {
    for (const [key, value] of entries) this.buffer.set(key, value);
    void this.flush();
  }

  /** Resolves after the buffered values were written or the write failed. */
  flush(): Promise<void> {
    this.lastOperation = this.lastOperation.then(() => this.writeBuffer());
    return this.lastOperation;
  }

  async erase(): Promise<void> {
    this.buffer.clear();
    await this.lastOperation;
    await this.storage.removeMany((await this.storage.getAllKeys()).filter(isAccountDataKey));
  }

  private async writeBuffer(): Promise<void> {
    const batch = [...this.buffer];
    if (batch.length === 0) return;
    try {
      await this.storage.setMany(
        Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])),
      );
    } catch {
      this.onWriteSettled({ hasError: true });
      return;
    }
    for (const [key, value] of batch) {
      if (this.buffer.get(key) === value) this.buffer.delete(key);
    }
    this.onWriteSettled({ hasError: false });
  }
}
