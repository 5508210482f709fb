import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` and `removeMany` must be atomic. */
export type KeyValueStorage = AsyncStorage;
