import { QueryContent } from '../../components/QueryContent';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useServices } from '../../hooks/appContext';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { PartForm } from './PartForm';

export function PartEditorSheet({ route }: RootScreenProps<'PartEditor'>) {
  const { applianceId, partId } = route.params;
  const { partService } = useServices();
  const query = useInitialData(partService.loadEditedPart, partId);

  return (
    <RouteSheet title={partId ? 'Edit part' : 'New part'} contentType="form">
      <QueryContent query={query} subject="this part">
        {part => <PartForm applianceId={applianceId} part={part} />}
      </QueryContent>
    </RouteSheet>
  );
}
