import type { KeyValueStore } from '../../../src/platform/keyValueStore';

export const browserKeyValueStore: KeyValueStore = {
  getString: key => localStorage.getItem(key),
  setString: (key, value) => localStorage.setItem(key, value),
};
