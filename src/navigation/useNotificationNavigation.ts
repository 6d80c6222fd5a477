import { useNavigation, useNavigationState } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useAdapters, useServices } from '../hooks/appContext';
import type { RootNavigation, RootStackParams } from './routes';

type RootRoute = ReturnType<RootNavigation['getState']>['routes'][number];

interface PendingPress {
  applianceId: string;
  timestamp: number;
}

/** An older press is discarded, because the user no longer expects it to change the screen. */
const DEFERRED_PRESS_TIMEOUT_MS = 2 * millisecondsInMinute;

/**
 * What a notification press does while a route is on top: open the appliance over it, close the
 * route first, or wait until the user has left it, because it holds input or runs an operation.
 */
const PRESS_POLICIES: Record<keyof RootStackParams, 'open' | 'close' | 'defer'> = {
  Home: 'open',
  Search: 'open',
  ApplianceDetail: 'open',
  ApplianceReminders: 'open',
  About: 'open',
  FontLicences: 'open',
  AttachmentViewer: 'close',
  ApplianceMenu: 'close',
  ShareSummary: 'close',
  ApplianceEditor: 'defer',
  PartEditor: 'defer',
  EventEditor: 'defer',
  ReminderEditor: 'defer',
  ImportCsv: 'defer',
  ExportPdf: 'defer',
  InventoryPdf: 'defer',
  CreateBackup: 'defer',
  RestoreBackup: 'defer',
  Unlock: 'defer',
};

/** Opens the Info tab of the appliance whose notification was pressed. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation<RootNavigation>();
  const { notificationService } = useServices();
  const { clock } = useAdapters();
  const [press, setPress] = useState<PendingPress | null>(null);
  // Without a pending press the selection is constant, so navigating does not re-render the caller.
  const topRoute = useNavigationState<RootStackParams, RootRoute | undefined>(state =>
    press === null ? undefined : state.routes[state.index],
  );

  useEffect(
    () =>
      notificationService.subscribeToPress(({ applianceId }) =>
        setPress({ applianceId, timestamp: clock.getTimestamp() }),
      ),
    [notificationService, clock],
  );

  useEffect(() => {
    if (press === null || topRoute === undefined) {
      return;
    }
    const policy = PRESS_POLICIES[topRoute.name];
    if (clock.getTimestamp() - press.timestamp > DEFERRED_PRESS_TIMEOUT_MS) {
      setPress(null);
    } else if (policy === 'close') {
      navigation.goBack();
    } else if (policy === 'open') {
      setPress(null);
      const { applianceId } = press;
      const { name, params } = topRoute;
      const isAlreadyOpen =
        name === 'ApplianceDetail' &&
        params &&
        'applianceId' in params &&
        params.applianceId === applianceId;
      const openRoute = isAlreadyOpen ? navigation.navigate : navigation.push;
      openRoute('ApplianceDetail', { applianceId, screen: 'Info' });
    }
  }, [press, topRoute, navigation, clock]);
}
