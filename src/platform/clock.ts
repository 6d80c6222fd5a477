export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** The device's current IANA time zone. It can change while the app runs. */
  getTimeZone(): string;
}
