import type { Clock } from '../../../src/platform/clock';
import { createReminderScheduler } from '../../standIns/reminderScheduler';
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

  return {
    ...scheduler,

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
