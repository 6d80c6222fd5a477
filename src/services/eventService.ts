import { applianceTable } from '../database/applianceTable';
import { attachmentTable } from '../database/attachmentTable';
import { eventTable } from '../database/eventTable';
import { partTable } from '../database/partTable';
import { reminderTable } from '../database/reminderTable';
import { getCompletionOffer, type CompletionOffer } from '../domain/completionOffer';
import { createId } from '../domain/ids';
import { assertStorableAmount } from '../domain/money/amountParser';
import {
  serviceEventInputSchema,
  type ServiceEvent,
  type ServiceEventInput,
} from '../domain/records/serviceEvent';
import { removeDuplicateSpellings } from '../domain/suggestions';
import { buildTimeline, type TimelineEntry } from '../domain/timeline';
import type { SqlCommand } from '../platform/sqlite';
import { commitWithDrafts, type AttachmentDraft } from './attachmentDrafts';
import type { ServiceContext } from './serviceContext';

interface SavedEvent {
  event: ServiceEvent;
  /** Saving never changes the linked reminder; the user accepts or declines this offer. */
  completionOffer: CompletionOffer | null;
}

export function createEventService(context: ServiceContext) {
  const { database, runWithWriteLock } = context;

  async function findCompletionOffer(event: ServiceEvent): Promise<CompletionOffer | null> {
    if (event.reminderId === null) {
      return null;
    }
    return getCompletionOffer({
      reminder: await reminderTable.getById(database, event.reminderId),
      event,
      storedEvents: await eventTable.listByReminder(database, event.reminderId),
      today: context.getLocalDateTime().date,
    });
  }

  async function commitEvent(event: ServiceEvent, command: SqlCommand, drafts: AttachmentDraft[]) {
    const { currency } = await applianceTable.getById(database, event.applianceId);
    assertStorableAmount(event.costMinor, currency);
    const completionOffer = await findCompletionOffer(event);
    const owner = { applianceId: event.applianceId, eventId: event.id };
    await commitWithDrafts(context, { drafts, owner, commands: [command] });
    return { event, completionOffer };
  }

  return {
    /** Lists the appliance's events newest first. */
    async loadTimeline(applianceId: string): Promise<TimelineEntry[]> {
      const events = await eventTable.listByAppliance(database, applianceId);
      return buildTimeline(events, await attachmentTable.listByAppliance(database, applianceId));
    },

    /** Loads what the editor shows for `eventId`, or for a new event when it is undefined. */
    async loadEditorData({ applianceId, eventId }: { applianceId: string; eventId?: string }) {
      const event = eventId ? await eventTable.getById(database, eventId) : null;
      const reminders = await reminderTable.listByAppliance(database, applianceId);
      return {
        event,
        appliance: await applianceTable.getById(database, applianceId),
        parts: await partTable.listByAppliance(database, applianceId),
        technicians: removeDuplicateSpellings(await eventTable.listTechnicians(database)),
        linkableReminders: reminders.filter(
          ({ id, kind, state }) =>
            id === event?.reminderId || (state === 'active' && kind !== 'warranty'),
        ),
      };
    },

    /** Saves the event and all of `drafts`, or none of them. */
    createEvent(
      applianceId: string,
      input: ServiceEventInput,
      drafts: AttachmentDraft[],
    ): Promise<SavedEvent> {
      return runWithWriteLock(async () => {
        const event = { id: createId(), applianceId, ...serviceEventInputSchema.parse(input) };
        return commitEvent(event, eventTable.buildInsert([event]), drafts);
      });
    },

    /** Saves the changes and adds all of `drafts`, or does neither. */
    updateEvent(
      id: string,
      input: ServiceEventInput,
      drafts: AttachmentDraft[],
    ): Promise<SavedEvent> {
      return runWithWriteLock(async () => {
        const storedEvent = await eventTable.getById(database, id);
        const event = { ...storedEvent, ...serviceEventInputSchema.parse(input) };
        return commitEvent(event, eventTable.buildUpdate([event]), drafts);
      });
    },

    /** The event's attachments stay on the appliance. */
    deleteEvent: (id: string): Promise<void> =>
      runWithWriteLock(() => database.commit([eventTable.buildDelete([id])])),
  };
}

export type EventEditorData = Awaited<
  ReturnType<ReturnType<typeof createEventService>['loadEditorData']>
>;
