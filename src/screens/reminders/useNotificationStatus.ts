import { useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/appContext';

export function useNotificationPermission() {
  const { subscribeToStatus, getPermission } = useServices().notificationService;
  return useSyncExternalStore(subscribeToStatus, getPermission);
}

export function useIsUnscheduled(reminderId: string): boolean {
  const { subscribeToStatus, isUnscheduled } = useServices().notificationService;
  return useSyncExternalStore(subscribeToStatus, () => isUnscheduled(reminderId));
}
