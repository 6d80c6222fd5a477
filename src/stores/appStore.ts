import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand';
import { toLocalDateTime, type LocalDateTime } from '../domain/dates/localDateTime';
import type { Settings } from '../domain/settings';
import type { Clock } from '../platform/clock';
import type { Services } from '../services/createServices';

export interface AppStoreState {
  settings: Settings;
  isUnlocked: boolean;
  /** The wall-clock time, updated each minute. */
  now: LocalDateTime;
  timeZone: string;
  hasFirstPaint: boolean;
  markFirstPaint(): void;
  /** Keeps the state current until the returned function is called. */
  startUpdates(): () => void;
}

export function createAppStore(services: Services, clock: Clock) {
  function readCurrentState() {
    const timeZone = clock.getTimeZone();
    return {
      settings: services.settingsService.getSettings(),
      isUnlocked: services.unlockService.isUnlocked(),
      now: toLocalDateTime(clock.getTimestamp(), timeZone),
      timeZone,
    };
  }

  return createStore<AppStoreState>((setState, getState) => ({
    ...readCurrentState(),
    hasFirstPaint: false,
    markFirstPaint: () => setState({ hasFirstPaint: true }),

    startUpdates() {
      let minuteTimer: ReturnType<typeof setTimeout> | undefined;

      function refreshState() {
        setState(readCurrentState());
        clearTimeout(minuteTimer);
        const delayToNextMinute =
          millisecondsInMinute - (clock.getTimestamp() % millisecondsInMinute);
        minuteTimer = setTimeout(handleMinuteChange, delayToNextMinute);
      }

      /** No event reports a new time zone, which changes the notifications' fire times. */
      function handleMinuteChange() {
        const previousTimeZone = getState().timeZone;
        refreshState();
        if (getState().timeZone !== previousTimeZone) {
          services.changeNotifier.notifyChange();
        }
      }

      refreshState();
      const unsubscribe = services.changeNotifier.subscribeToChanges(refreshState);
      return () => {
        clearTimeout(minuteTimer);
        unsubscribe();
      };
    },
  }));
}

export type AppStore = ReturnType<typeof createAppStore>;
