import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/device';

/**
 * Wraps AsyncStorage's default store, the only one that iOS can include in the phone's backup. On
 * iOS that store forgets a key whose file it failed to read, and then returns null for it. Here the
 * read keeps failing instead, so that the file is not taken for absent and overwritten.
 */
export function createNativeStorage(): KeyValueStorage {
  const keysInFailedReads = new Set<string>();
  return {
    async getMany(keys) {
      const existingKeys = await AsyncStorage.getAllKeys();
      const values = await AsyncStorage.getMany(keys).catch((error: unknown) => {
        keys
          .filter((key) => existingKeys.includes(key))
          .forEach((key) => keysInFailedReads.add(key));
        throw error;
      });
      const lostKey = keys.find((key) => keysInFailedReads.has(key) && values[key] === null);
      if (lostKey !== undefined) {
        throw new Error(`Key ${lostKey} has had no value since a failed read.`);
      }
      return values;
    },
    setMany: (entries) => AsyncStorage.setMany(entries),
    removeMany: (keys) => AsyncStorage.removeMany(keys),
  };
}
