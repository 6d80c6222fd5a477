import { ActionButton } from '../../components/buttons/ActionButton';
import { EditorBody } from '../../components/forms/EditorBody';
import type { ServiceEvent, ServiceEventInput } from '../../domain/records/serviceEvent';
import { useServices, useToday } from '../../hooks/appContext';
import { showConfirmationToast } from '../../hooks/toasts';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useEditor, type Editor } from '../../hooks/useEditor';
import { useZodForm } from '../../hooks/useZodForm';
import type { EventEditorData } from '../../services/eventService';
import { EventFields } from './EventFields';
import { EventFiles } from './EventFiles';
import { createEventFormSchema, createEventFormValues } from './eventFormSchema';
import { useAttachmentDrafts } from './useAttachmentDrafts';
import { useCompletionOffer } from './useCompletionOffer';

function DeleteEventButton({ event, editor }: { event: ServiceEvent; editor: Editor }) {
  const { eventService } = useServices();
  const deleteAction = useDeleteAction({
    title: `Delete ${event.title}?`,
    message: 'It’s removed from the timeline. Any files it has stay under Files.',
    async onDelete() {
      await eventService.deleteEvent(event.id);
      editor.finishEditing();
      showConfirmationToast('Event deleted');
    },
  });

  return <ActionButton label="Delete event" variant="dangerText" onPress={deleteAction.run} />;
}

export function EventForm({ editorData }: { editorData: EventEditorData }) {
  const { appliance, event } = editorData;
  const { eventService } = useServices();
  const today = useToday();
  const { drafts, addDraft, removeDraft } = useAttachmentDrafts();
  const offerCompletion = useCompletionOffer();
  const form = useZodForm(
    createEventFormSchema(appliance.currency),
    createEventFormValues(event, appliance.currency, today),
  );

  async function saveEvent(input: ServiceEventInput) {
    const { completionOffer } = event
      ? await eventService.updateEvent(event.id, input, drafts)
      : await eventService.createEvent(appliance.id, input, drafts);
    // iOS cannot present an alert while the editor closes, so the offer comes first.
    if (completionOffer !== null) {
      await offerCompletion(completionOffer);
    }
  }

  const editor = useEditor({ form, hasOtherChanges: drafts.length > 0, save: saveEvent });

  return (
    <EditorBody editor={editor}>
      <EventFields form={form} editorData={editorData} />
      <EventFiles eventId={event?.id} drafts={drafts} onAdd={addDraft} onRemove={removeDraft} />
      {event && <DeleteEventButton event={event} editor={editor} />}
    </EditorBody>
  );
}
