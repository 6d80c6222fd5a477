import type { Clock } from '../../../src/platform/clock';
import { createReminderScheduler } from '../../standIns/reminderScheduler';
import { SCHEDULING_FAILURE_EVENT } from '../schedulingFailure';
import { settingsStore, updateSettings } from '../settingsStore';
import { requestConfirmation } from '../views/AlertHost';

/** Its permission is the `notifications` setting, and its prompt is an alert. */
export function createBrowserReminderScheduler(clock: Clock) {
  const scheduler = createReminderScheduler(clock, settingsStore.getState().notifications);
  settingsStore.subscribe(({ notifications }) => {
    scheduler.state.permission = notifications;
    scheduler.deliverDueNotifications();
  });
  setInterval(scheduler.deliverDueNotifications, 1000);
  let isSchedulingFailing = false;
  window.addEventListener(SCHEDULING_FAILURE_EVENT, () => {
    isSchedulingFailing = true;
  });

  return {
    ...scheduler,

    async schedule(...parameters: Parameters<typeof scheduler.schedule>) {
      if (isSchedulingFailing) {
        throw new Error(`Simulated failure after the ${SCHEDULING_FAILURE_EVENT} event`);
      }
      await scheduler.schedule(...parameters);
    },

    async requestPermission() {
      if (scheduler.state.permission === 'undetermined') {
        const isAllowed = await requestConfirmation({
          title: '“Nameplate” Would Like to Send You Notifications',
          message: 'Notifications may include alerts and sounds.',
          confirmLabel: 'Allow',
          cancelLabel: 'Don’t Allow',
        });
        updateSettings({ notifications: isAllowed ? 'granted' : 'denied' });
      }
      return scheduler.state.permission;
    },
  };
}
