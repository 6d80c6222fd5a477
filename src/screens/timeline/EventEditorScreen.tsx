import { ModalFrame } from '../../components/layout/ModalFrame';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../hooks/appContext';
import { useInitialData } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { EventForm } from './EventForm';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { eventService } = useServices();
  const query = useInitialData(eventService.loadEditorData, route.params);

  return (
    <ModalFrame title={route.params.eventId ? 'Edit event' : 'Log service'}>
      <QueryContent query={query} subject="this event">
        {editorData => <EventForm editorData={editorData} />}
      </QueryContent>
    </ModalFrame>
  );
}
