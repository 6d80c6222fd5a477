import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/appContext';
import { useColors } from '../../hooks/useColors';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useShareFile } from './useShareFile';

export function ExportCsvRow() {
  const colors = useColors();
  const { applianceService, exportService } = useServices();
  const applianceCount = useServiceQuery(applianceService.countAppliances).data;
  const shareAction = useShareFile(exportService.createCsv, {
    failureMessage: 'Couldn’t export the CSV file. Try again.',
  });

  return (
    <ListRow
      title="Export CSV"
      subtitle={applianceCount === 0 ? 'No appliances to export yet' : undefined}
      icon="grid-outline"
      trailing={
        shareAction.isRunning ? (
          <ActivityIndicator color={colors.primary} aria-label="Exporting" />
        ) : undefined
      }
      onPress={shareAction.run}
    />
  );
}
