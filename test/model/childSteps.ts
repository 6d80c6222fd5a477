import { buildEvent, buildPart, buildReminder } from '../../dev/datasets/records';
import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import type { TestServices } from '../helpers/createTestServices';
import { buildFileContent } from './invariants';
import type { Model, ModelAppliance, StoredAppliance } from './model';
import { getUniqueText, selectItem, type Step } from './step';

/** A step on the child records of one appliance. */
interface ChildStep {
  /** The step applies to an appliance that has such a record, and acts on the first one. */
  requiredRecords?: 'reminders' | 'events' | 'attachments';
  updateModel(appliance: ModelAppliance, model: Model): void;
  run(services: TestServices, appliance: StoredAppliance, model: Model): Promise<unknown>;
}

async function pickDraft({ adapters, attachmentService }: TestServices, displayName: string) {
  adapters.filePicker.queueFile(displayName, buildFileContent(displayName));
  return { kind: 'receipt', displayName, file: await attachmentService.pickFile('documents') };
}

function createReminderStep(repeatEvery: number): ChildStep {
  const buildFields = (model: Model) => ({
    title: getUniqueText(model),
    dueDate: addCalendarDays(model.today, 10),
    repeatEvery,
    state: 'active' as const,
  });
  return {
    updateModel: ({ reminders }, model) => reminders.push(buildFields(model)),
    run: ({ reminderService }, { id }, model) =>
      reminderService.createReminder(
        id,
        buildReminder({ ...buildFields(model), repeatUnit: repeatEvery > 0 ? 'days' : 'none' }),
      ),
  };
}

const CHILD_STEPS = {
  addPart: {
    updateModel: ({ partNumbers }, model) => partNumbers.push(getUniqueText(model)),
    run: ({ partService }, { id }, model) =>
      partService.createPart(id, buildPart({ partNumber: getUniqueText(model) })),
  },

  attachFile: {
    updateModel: ({ attachments }, model) =>
      attachments.push({ displayName: getUniqueText(model), eventTitle: null }),
    run: async (services, { id }, model) =>
      services.attachmentService.addAttachment(id, await pickDraft(services, getUniqueText(model))),
  },

  deleteAttachment: {
    requiredRecords: 'attachments',
    updateModel: ({ attachments }) => attachments.shift(),
    run: ({ attachmentService }, { attachments }) =>
      attachmentService.deleteAttachment(attachments[0].id),
  },

  addEventWithFile: {
    updateModel({ events, attachments }, model) {
      const title = getUniqueText(model);
      events.push({ title, date: model.today, reminderTitle: null });
      attachments.push({ displayName: title, eventTitle: title });
    },
    async run(services, { id }, model) {
      const event = buildEvent({ title: getUniqueText(model), date: model.today });
      await services.eventService.createEvent(id, event, [await pickDraft(services, event.title)]);
    },
  },

  deleteEvent: {
    requiredRecords: 'events',
    updateModel({ events, attachments }) {
      const [{ title }] = events.splice(0, 1);
      for (const attachment of attachments.filter(({ eventTitle }) => eventTitle === title)) {
        attachment.eventTitle = null;
      }
    },
    run: ({ eventService }, { events }) => eventService.deleteEvent(events[0].id),
  },

  addOneTimeReminder: createReminderStep(0),
  addRepeatingReminder: createReminderStep(30),

  toggleReminder: {
    requiredRecords: 'reminders',
    updateModel({ reminders: [reminder] }) {
      reminder.state = reminder.state === 'active' ? 'off' : 'active';
    },
    run: ({ reminderService }, { reminders: [reminder] }) =>
      reminderService.updateReminder(reminder.id, {
        ...reminder,
        state: reminder.state === 'active' ? 'off' : 'active',
      }),
  },

  completeReminder: {
    requiredRecords: 'reminders',
    updateModel({ reminders: [reminder], events }, { today }) {
      const { title, repeatEvery, state } = reminder;
      if (state !== 'active') {
        return;
      }
      if (repeatEvery > 0) {
        reminder.dueDate = addCalendarDays(today, repeatEvery);
      } else {
        reminder.state = 'done';
      }
      if (!events.some(event => event.reminderTitle === title && event.date === today)) {
        events.push({ title, date: today, reminderTitle: title });
      }
    },
    run: ({ reminderService }, { reminders }) => reminderService.completeReminder(reminders[0].id),
  },

  deleteReminder: {
    requiredRecords: 'reminders',
    updateModel({ reminders, events }) {
      const [{ title }] = reminders.splice(0, 1);
      for (const event of events.filter(({ reminderTitle }) => reminderTitle === title)) {
        event.reminderTitle = null;
      }
    },
    run: ({ reminderService }, { reminders }) => reminderService.deleteReminder(reminders[0].id),
  },
} satisfies Record<string, ChildStep>;

type ChildStepName = keyof typeof CHILD_STEPS;

export const CHILD_STEP_NAMES = Object.keys(CHILD_STEPS) as ChildStepName[];

export function createChildStep(name: ChildStepName, index: number): Step {
  const { requiredRecords, updateModel, run }: ChildStep = CHILD_STEPS[name];
  const isEligible = (appliance: ModelAppliance | StoredAppliance) =>
    requiredRecords === undefined || appliance[requiredRecords].length > 0;

  return {
    description: `${name}(${index})`,
    isApplicable: model => model.appliances.some(isEligible),
    updateModel: model =>
      updateModel(selectItem(model.appliances.filter(isEligible), index), model),
    run: ({ session, storedAppliances, model }) =>
      run(session.services, selectItem(storedAppliances.filter(isEligible), index), model),
  };
}
