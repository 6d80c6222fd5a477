import { ModalFrame } from '../../components/layout/ModalFrame';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../hooks/appContext';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { ReminderForm } from './editor/ReminderForm';

export function ReminderEditorScreen({ route }: RootScreenProps<'ReminderEditor'>) {
  const { applianceId, reminderId } = route.params;
  const query = useInitialData(useServices().reminderService.loadEditorData, reminderId);

  return (
    <ModalFrame title={reminderId ? 'Edit reminder' : 'New reminder'}>
      <QueryContent query={query} subject="this reminder">
        {editorData => (
          <ReminderForm
            {...editorData}
            fixedApplianceId={editorData.reminder?.applianceId ?? applianceId}
          />
        )}
      </QueryContent>
    </ModalFrame>
  );
}
