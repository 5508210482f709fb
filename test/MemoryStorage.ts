import type { KeyValueStorage } from '../src/services/storage';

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
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }
  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }
  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
  async getAllKeys() {
    return [...this.values.keys()];
  }
  async clear() {
    this.values.clear();
  }
}
