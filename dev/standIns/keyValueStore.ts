import type { KeyValueStore } from '../../src/platform/keyValueStore';

export function createKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: key => values.get(key) ?? null,

    setString(key, value) {
      values.set(key, value);
    },
  };
}
