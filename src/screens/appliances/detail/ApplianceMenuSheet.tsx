import { ListRow } from '../../../components/ListRow';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import { SheetRows } from '../../../components/sheets/SheetRows';
import { useServices } from '../../../hooks/appContext';
import { showConfirmationToast } from '../../../hooks/toasts';
import { useAddAppliance } from '../../../hooks/useAddAppliance';
import { useDeleteAction } from '../../../hooks/useDeleteAction';
import type { RootScreenProps } from '../../../navigation/routes';

const MENU_ROUTES = [
  { routeName: 'ApplianceEditor', title: 'Edit', icon: 'create-outline' },
  { routeName: 'ApplianceReminders', title: 'Reminders', icon: 'notifications-outline' },
  { routeName: 'ShareSummary', title: 'Share summary', icon: 'share-outline' },
  { routeName: 'ExportPdf', title: 'Export PDF', icon: 'document-text-outline' },
] as const;

export function ApplianceMenuSheet({ navigation, route }: RootScreenProps<'ApplianceMenu'>) {
  const { applianceId, applianceName } = route.params;
  const { applianceService } = useServices();
  const addAppliance = useAddAppliance('replace');
  // The detail screen returns to the list when its appliance is gone, which also closes this sheet.
  const deleteAction = useDeleteAction({
    title: `Delete ${applianceName}?`,
    message:
      'Its parts, service history, files and reminders are deleted too. This can’t be undone.',
    async onDelete() {
      await applianceService.deleteAppliance(applianceId);
      showConfirmationToast(`${applianceName} deleted`);
    },
  });

  return (
    <RouteSheet title={applianceName}>
      <SheetRows>
        {MENU_ROUTES.map(({ routeName, ...rowProps }) => (
          <ListRow
            key={routeName}
            {...rowProps}
            trailing={null}
            onPress={() => navigation.replace(routeName, { applianceId })}
          />
        ))}
        <ListRow
          title="Duplicate"
          icon="duplicate-outline"
          trailing={null}
          onPress={() => addAppliance({ sourceApplianceId: applianceId })}
        />
        <ListRow
          title="Delete"
          titleColor="error"
          icon="trash-outline"
          tone="error"
          trailing={null}
          onPress={deleteAction.run}
        />
      </SheetRows>
    </RouteSheet>
  );
}
