import type { ServiceContext } from './serviceContext';

export function createNotificationService(_context: ServiceContext) {
  return { async reconcileNotifications() {}, async requestPermissionOnce() {} };
}
