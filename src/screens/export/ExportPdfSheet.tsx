import { QueryContent } from '../../components/QueryContent';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useServices } from '../../hooks/appContext';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { AppliancePdfForm } from './AppliancePdfForm';

export function ExportPdfSheet({ route }: RootScreenProps<'ExportPdf'>) {
  const { exportService } = useServices();
  const query = useInitialData(exportService.loadApplianceRecord, route.params.applianceId);

  return (
    <RouteSheet title="Export PDF" subtitle="A record to hand to a buyer or a technician">
      <QueryContent query={query} subject="this appliance">
        {record => <AppliancePdfForm record={record} />}
      </QueryContent>
    </RouteSheet>
  );
}
