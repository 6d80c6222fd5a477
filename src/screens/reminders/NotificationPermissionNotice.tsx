import { Notice } from '../../components/Notice';
import { useAdapters, useServices } from '../../hooks/appContext';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from './useNotificationStatus';

export function NotificationPermissionNotice() {
  const { device } = useAdapters();
  const { notificationService } = useServices();
  const permission = useNotificationPermission();
  const settingsAction = useAction(() => device.openAppSettings(), {
    failureMessage: 'Couldn’t open Settings. Open it from your home screen.',
  });

  if (permission === null || permission === 'granted') {
    return null;
  }
  // After a restore on a new phone, reminders exist although the system has not asked yet.
  const action =
    permission === 'undetermined'
      ? { label: 'Allow notifications', onPress: notificationService.requestPermissionOnce }
      : { label: 'Open Settings', onPress: settingsAction.run };

  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off; reminders will only show in the app"
      action={action}
    />
  );
}
