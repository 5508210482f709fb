import type { KeyValueStorage } from '../../src/services/storage';
import type { GetBehavior } from '../behaviors';

/** Wraps `storage` so that reads or writes reject while the `storage` behaviour says so. */
export function addStorageFaults(
  storage: KeyValueStorage,
  getBehavior: GetBehavior,
): KeyValueStorage {
  function runUnless<TResult>(
    fault: 'unreadable' | 'full',
    operation: () => Promise<TResult>,
  ): Promise<TResult> {
    return getBehavior('storage') === fault
      ? Promise.reject(new Error(`Storage is set to ${fault}`))
      : operation();
  }
  return {
    getItem: key => runUnless('unreadable', () => storage.getItem(key)),
    getMany: keys => runUnless('unreadable', () => storage.getMany(keys)),
    getAllKeys: () => runUnless('unreadable', () => storage.getAllKeys()),
    setItem: (key, value) => runUnless('full', () => storage.setItem(key, value)),
    setMany: entries => runUnless('full', () => storage.setMany(entries)),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
    clear: () => storage.clear(),
  };
}
