import type { Household } from '../../src/domain/records/household';

/** An appliance with its child records nested, in creation order and without ids. */
export interface ModelAppliance {
  name: string;
  serial: string | null;
  hasWarrantyReminder: boolean;
  partNumbers: string[];
  reminders: { title: string; dueDate: string; repeatEvery: number; state: string }[];
  events: { title: string; date: string; reminderTitle: string | null }[];
  attachments: { displayName: string; eventTitle: string | null }[];
}

/** The expected state of the app. */
export interface Model {
  appliances: ModelAppliance[];
  backupAppliances: ModelAppliance[] | null;
  isUnlocked: boolean;
  today: string;
  /** Gives each step a unique text for the records that it creates. */
  stepCount: number;
}

export function buildModelAppliance(name: string): ModelAppliance {
  return {
    name,
    serial: null,
    hasWarrantyReminder: false,
    partNumbers: [],
    reminders: [],
    events: [],
    attachments: [],
  };
}

/** Returns each appliance with its child records. Warranty reminders are listed separately. */
export function groupByAppliance(household: Household) {
  return household.appliances.map(appliance => {
    const isChild = (record: { applianceId: string }) => record.applianceId === appliance.id;
    const reminders = household.reminders.filter(isChild);
    return {
      ...appliance,
      parts: household.parts.filter(isChild),
      reminders: reminders.filter(({ kind }) => kind !== 'warranty'),
      warrantyReminders: reminders.filter(({ kind }) => kind === 'warranty'),
      events: household.events.filter(isChild),
      attachments: household.attachments.filter(isChild),
    };
  });
}

export type StoredAppliance = ReturnType<typeof groupByAppliance>[number];

function findTitle(records: { id: string; title: string }[], id: string | null): string | null {
  return records.find(record => record.id === id)?.title ?? null;
}

export function toModelAppliance(appliance: StoredAppliance): ModelAppliance {
  const { name, serial, parts, reminders, warrantyReminders, events, attachments } = appliance;
  return {
    name,
    serial,
    hasWarrantyReminder: warrantyReminders.length === 1,
    partNumbers: parts.map(part => part.partNumber),
    reminders: reminders.map(({ title, dueDate, repeatEvery, state }) => ({
      title,
      dueDate,
      repeatEvery,
      state,
    })),
    events: events.map(({ title, date, reminderId }) => ({
      title,
      date,
      reminderTitle: findTitle(reminders, reminderId),
    })),
    attachments: attachments.map(({ displayName, eventId }) => ({
      displayName,
      eventTitle: findTitle(events, eventId),
    })),
  };
}
