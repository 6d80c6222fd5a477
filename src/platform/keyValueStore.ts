export interface KeyValueStore {
  getString(key: string): string | null;
  /** Throws when the value was not stored. */
  setString(key: string, value: string): void;
}
