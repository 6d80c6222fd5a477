import { toTimestamp } from '../../src/domain/dates/localDateTime';

interface ClockSetting {
  /** `YYYY-MM-DD` */
  today: string;
  /** `HH:mm` */
  time: string;
  timeZone: string;
}

/** A clock that advances only when it is set. */
export function createClock(initialSetting: ClockSetting) {
  let timeZone = initialSetting.timeZone;
  let timestamp = toTimestamp({ date: initialSetting.today, time: initialSetting.time }, timeZone);

  return {
    getTimestamp: () => timestamp,
    getTimeZone: () => timeZone,

    /** `today` and `time` are in the current time zone. */
    setDateTime(today: string, time = initialSetting.time): void {
      timestamp = toTimestamp({ date: today, time }, timeZone);
    },

    /** Keeps the timestamp, so the local date and time change. */
    setTimeZone(nextTimeZone: string): void {
      timeZone = nextTimeZone;
    },
  };
}
