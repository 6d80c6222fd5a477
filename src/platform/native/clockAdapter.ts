import type { Clock } from '../clock';

export function createClockAdapter(): Clock {
  return {
    getTimestamp: () => Date.now(),
    // Only a newly constructed formatter asks the platform, so the result must not be cached.
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
