import type { Household } from '../domain/records/household';
import type { SqlCommand } from '../platform/sqlite';
import { applianceTable } from './applianceTable';
import { attachmentTable } from './attachmentTable';
import { eventTable } from './eventTable';
import { partTable } from './partTable';
import { reminderTable } from './reminderTable';
import type { SqlReader } from './table';

/** The result is one consistent snapshot only while the caller holds the write lock. */
export async function readHousehold(reader: SqlReader): Promise<Household> {
  return {
    appliances: await applianceTable.listAll(reader),
    parts: await partTable.listAll(reader),
    events: await eventTable.listAll(reader),
    attachments: await attachmentTable.listAll(reader),
    reminders: await reminderTable.listAll(reader),
  };
}

/** Resolves the earliest `createdAt` of an appliance, or `null` when there is none. */
export async function findHouseholdCreatedAt(reader: SqlReader): Promise<string | null> {
  const [row] = await reader.queryRows<{ createdAt: string | null }>(
    'SELECT MIN(createdAt) AS createdAt FROM appliances',
  );
  return row?.createdAt ?? null;
}

/** Deletes referencing tables first, so no foreign key action has rows to process. */
export function buildDeleteHousehold(): SqlCommand[] {
  return [attachmentTable, eventTable, reminderTable, partTable, applianceTable].map(table =>
    table.buildDeleteAll(),
  );
}

export function buildReplaceHousehold(household: Household): SqlCommand[] {
  return [
    ...buildDeleteHousehold(),
    applianceTable.buildInsert(household.appliances),
    partTable.buildInsert(household.parts),
    reminderTable.buildInsert(household.reminders),
    eventTable.buildInsert(household.events),
    attachmentTable.buildInsert(household.attachments),
  ];
}
