import type { KeyValueStorage } from '../src/services/storage';

/** The limit of AsyncStorage's SQLite before Android 12. */
function assertKeyCount(keys: string[]) {
  if (keys.length > 999) throw new Error('too many SQL variables');
}

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }
  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }
  async removeItem(key: string) {
    this.values.delete(key);
  }
  async getMany(keys: string[]) {
    assertKeyCount(keys);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }
  async setMany(entries: Record<string, string>) {
    assertKeyCount(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }
  async removeMany(keys: string[]) {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }
  async getAllKeys() {
    return [...this.values.keys()];
  }
  async clear() {
    this.values.clear();
  }
}
