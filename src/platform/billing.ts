/** The store's answer about the unlock product. */
export type StoreStatus =
  'owned' | 'notOwned' | 'pending' | 'cancelled' | 'failed' | 'unavailable' | 'revoked';

export interface StoreProduct {
  /** The price as the store formats it, such as `$7.99`. */
  price: string;
}

/** The app store's billing for the one non-consumable product. No method rejects. */
export interface Billing {
  /** Resolves `null` when the store is unavailable or the lookup times out. */
  getProduct(): Promise<StoreProduct | null>;
  buy(): Promise<StoreStatus>;
  /** May prompt for credentials. `notOwned` is an online answer; offline is `unavailable`. */
  restore(): Promise<StoreStatus>;
  /** Reads the store's local record without prompting, and acknowledges unfinished purchases. */
  isUnlocked(): Promise<StoreStatus>;
  /** Reports transactions that arrive outside `buy`: approvals and revocations. */
  subscribeToStatus(listener: (status: StoreStatus) => void): () => void;
}
