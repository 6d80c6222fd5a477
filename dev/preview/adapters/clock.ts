import { toTimestamp } from '../../../src/domain/dates/localDateTime';
import type { Clock } from '../../../src/platform/clock';
import { settingsStore } from '../settingsStore';

/** The real clock, or with the `today` setting one that starts at 08:00 when the page loads. */
export function createBrowserClock(): Clock {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  return {
    getTimeZone: () => timeZone,

    getTimestamp() {
      const { today } = settingsStore.getState();
      return today === undefined
        ? Date.now()
        : toTimestamp({ date: today, time: '08:00' }, timeZone) + Math.round(performance.now());
    },
  };
}
