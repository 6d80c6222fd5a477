import { eventTable } from '../database/eventTable';
import { partTable } from '../database/partTable';
import { reminderTable } from '../database/reminderTable';
import { createId } from '../domain/ids';
import { rescaleAmount } from '../domain/money/currencies';
import type { Appliance } from '../domain/records/appliance';
import { planWarrantyReminders } from '../domain/warrantyReminders';
import type { SqlCommand } from '../platform/sqlite';
import type { ServiceContext } from './serviceContext';

// Commands that keep an appliance's child records consistent with it, in the same transaction.

export async function buildWarrantyReminderCommands(
  context: ServiceContext,
  appliance: Appliance,
  previousExpiry: Appliance['warrantyExpiry'],
  isReminderEnabled: boolean,
): Promise<SqlCommand[]> {
  const allReminders = await reminderTable.listByAppliance(context.database, appliance.id);
  const reminders = allReminders.filter(reminder => reminder.kind === 'warranty');
  const plannedReminders = planWarrantyReminders({
    applianceId: appliance.id,
    previousExpiry,
    expiry: appliance.warrantyExpiry,
    reminders,
    isReminderEnabled,
    defaultReminderTime: context.settingsService.getSettings().defaultReminderTime,
    now: context.getLocalDateTime(),
  });
  if (reminders.length === 0) {
    return [reminderTable.buildInsert(plannedReminders)];
  }
  return plannedReminders.length === 0
    ? [reminderTable.buildDelete(reminders.map(reminder => reminder.id))]
    : [reminderTable.buildUpdate(plannedReminders)];
}

export async function buildCostRescaleCommands(
  { database }: ServiceContext,
  appliance: Appliance,
  previousCurrency: string,
): Promise<SqlCommand[]> {
  if (appliance.currency === previousCurrency) {
    return [];
  }
  const events = await eventTable.listByAppliance(database, appliance.id);
  const rescaledEvents = events.flatMap(event =>
    event.costMinor === null
      ? []
      : {
          ...event,
          costMinor: rescaleAmount(event.costMinor, previousCurrency, appliance.currency),
        },
  );
  return [eventTable.buildUpdate(rescaledEvents)];
}

export async function buildPartCopyCommands(
  { database }: ServiceContext,
  sourceApplianceId: string,
  applianceId: string,
): Promise<SqlCommand[]> {
  const parts = await partTable.listByAppliance(database, sourceApplianceId);
  return [partTable.buildInsert(parts.map(part => ({ ...part, id: createId(), applianceId })))];
}
