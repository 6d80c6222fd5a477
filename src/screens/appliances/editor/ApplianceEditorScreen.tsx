import { ModalFrame } from '../../../components/layout/ModalFrame';
import { QueryContent } from '../../../components/QueryContent';
import { useServices } from '../../../hooks/appContext';
import { useInitialData } from '../../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../../navigation/routes';
import { ApplianceForm } from './ApplianceForm';

export function ApplianceEditorScreen({ route }: RootScreenProps<'ApplianceEditor'>) {
  const { applianceId, sourceApplianceId } = route.params;
  const { applianceService } = useServices();
  const query = useInitialData(applianceService.loadEditorData, applianceId ?? sourceApplianceId);

  return (
    <ModalFrame title={applianceId ? 'Edit appliance' : 'New appliance'}>
      <QueryContent query={query} subject="this appliance">
        {editorData => (
          <ApplianceForm editorData={editorData} isDuplicate={sourceApplianceId !== undefined} />
        )}
      </QueryContent>
    </ModalFrame>
  );
}
