import { applianceTable, type ApplianceSummary } from '../database/applianceTable';
import { reminderTable } from '../database/reminderTable';
import { isSuggestionAdded, type CareSuggestion } from '../domain/careSuggestions';
import { addCalendarMonths } from '../domain/dates/calendarDate';
import { AppError } from '../domain/errors';
import { createId } from '../domain/ids';
import { reminderInputSchema, type Reminder, type ReminderInput } from '../domain/records/reminder';
import { allowsWarrantyKind, resolveWarrantyDueDate } from '../domain/reminders';
import { compareByName } from '../domain/textFolding';
import { createReminderCompletion } from './reminderCompletion';
import type { ServiceContext } from './serviceContext';

export interface ReminderEntry {
  reminder: Reminder;
  appliance: ApplianceSummary;
}

export interface ReminderEditorData {
  reminder: Reminder | null;
  appliances: ApplianceSummary[];
}

export function createReminderService(context: ServiceContext) {
  const { database, runWithWriteLock } = context;

  /** Validates `input`, and derives a warranty reminder's due date from the appliance's expiry. */
  async function normalizeInput(
    applianceId: string,
    input: ReminderInput,
    storedReminder: Reminder | null,
  ): Promise<ReminderInput> {
    const fields = reminderInputSchema.parse(input);
    const { warrantyExpiry } = await applianceTable.getById(database, applianceId);
    if (fields.kind !== 'warranty') {
      return fields;
    }
    const now = context.getLocalDateTime();
    if (!allowsWarrantyKind(warrantyExpiry, storedReminder, now.date)) {
      throw new AppError(
        `warrantyExpiry ${warrantyExpiry} of appliance ${applianceId} allows no warranty reminder`,
        'This appliance has no current warranty. Choose another kind of reminder.',
      );
    }
    const dueDate = resolveWarrantyDueDate(warrantyExpiry, fields, storedReminder, now);
    return { ...fields, dueDate, repeatUnit: 'none', repeatEvery: 0 };
  }

  async function insertReminder(applianceId: string, input: ReminderInput): Promise<Reminder> {
    const fields = await normalizeInput(applianceId, input, null);
    const reminder = { id: createId(), applianceId, ...fields, notificationId: null };
    await database.commit([reminderTable.buildInsert([reminder])]);
    return reminder;
  }

  return {
    ...createReminderCompletion(context),

    /** Lists the reminders of all appliances by due date. */
    async loadReminderList() {
      const appliances = await applianceTable.listSummaries(database);
      const appliancesById = new Map(appliances.map(appliance => [appliance.id, appliance]));
      const reminders = await reminderTable.listByDueDate(database);
      const entries = reminders.flatMap<ReminderEntry>(reminder => {
        const appliance = appliancesById.get(reminder.applianceId);
        return appliance ? { reminder, appliance } : [];
      });
      return { entries, hasAppliances: appliances.length > 0 };
    },

    /** Resolves `null` when the appliance does not exist. */
    async loadApplianceReminders(applianceId: string) {
      const appliance = await applianceTable.findWithPhoto(database, applianceId);
      const reminders = await reminderTable.listByAppliance(database, applianceId);
      return appliance && { appliance, reminders };
    },

    async findMostUrgentReminder(): Promise<ReminderEntry | null> {
      const reminder = await reminderTable.findEarliestActive(database);
      const appliance =
        reminder && (await applianceTable.findWithPhoto(database, reminder.applianceId));
      return reminder && appliance && { reminder, appliance };
    },

    /** Loads what the editor shows for `id`, or for a new reminder when `id` is undefined. */
    async loadEditorData(id: string | undefined): Promise<ReminderEditorData> {
      const appliances = await applianceTable.listSummaries(database);
      return {
        reminder: id ? await reminderTable.getById(database, id) : null,
        appliances: appliances.sort(compareByName),
      };
    },

    createReminder(applianceId: string, input: ReminderInput): Promise<Reminder> {
      return runWithWriteLock(() => insertReminder(applianceId, input));
    },

    /** The first due date is one interval from today. Resolves `null` when it is already added. */
    addSuggestedReminder(applianceId: string, suggestion: CareSuggestion) {
      return runWithWriteLock(async () => {
        const reminders = await reminderTable.listByAppliance(database, applianceId);
        if (isSuggestionAdded(suggestion, reminders)) {
          return null;
        }
        return insertReminder(applianceId, {
          kind: suggestion.kind,
          title: suggestion.title,
          dueDate: addCalendarMonths(context.getLocalDateTime().date, suggestion.monthCount),
          timeOfDay: context.settingsService.getSettings().defaultReminderTime,
          repeatUnit: 'months',
          repeatEvery: suggestion.monthCount,
          leadDays: 0,
          state: 'active',
        });
      });
    },

    updateReminder(id: string, input: ReminderInput): Promise<Reminder> {
      return runWithWriteLock(async () => {
        const storedReminder = await reminderTable.getById(database, id);
        const fields = await normalizeInput(storedReminder.applianceId, input, storedReminder);
        const reminder = { ...storedReminder, ...fields };
        await database.commit([reminderTable.buildUpdate([reminder])]);
        return reminder;
      });
    },

    /** The reminder's events stay, without their link to it. */
    deleteReminder(id: string): Promise<void> {
      return runWithWriteLock(() => database.commit([reminderTable.buildDelete([id])]));
    },
  };
}
