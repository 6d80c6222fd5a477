import { MMKVLoader, type MMKVInstance } from 'react-native-mmkv-storage';
import type { KeyValueStore } from '../keyValueStore';

export function createKeyValueStoreAdapter(): KeyValueStore {
  let storage: MMKVInstance | undefined;

  // Initializing on first use lets a failure reach the startup error screen, and Retry repeat it.
  function getStorage(): MMKVInstance {
    storage ??= new MMKVLoader().initialize();
    return storage;
  }

  return {
    getString: key => getStorage().getString(key) ?? null,

    setString(key, value) {
      if (!getStorage().setString(key, value)) {
        throw new Error(`MMKV did not store the value for key ${key}`);
      }
    },
  };
}
