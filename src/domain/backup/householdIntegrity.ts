import { isAmountInRange } from '../money/amountParser';
import type { Household } from '../records/household';
import { InvalidBackupError } from './backupErrors';

interface ChildRecord {
  id: string;
  applianceId: string;
}

function indexByUniqueField<Field extends string, Row extends Record<Field, string>>(
  rows: Row[],
  field: Field,
): Map<string, Row> {
  const rowsByValue = new Map<string, Row>();
  for (const row of rows) {
    if (rowsByValue.has(row[field])) {
      throw new InvalidBackupError('duplicateRecord', `Two records have ${field} ${row[field]}`);
    }
    rowsByValue.set(row[field], row);
  }
  return rowsByValue;
}

/** A reference to a record of another appliance is dangling too. */
function assertSiblingReference(
  record: ChildRecord,
  targetId: string | null,
  targetsById: Map<string, ChildRecord>,
): void {
  if (targetId !== null && targetsById.get(targetId)?.applianceId !== record.applianceId) {
    throw new InvalidBackupError(
      'danglingReference',
      `Record ${record.id} refers to ${targetId}, which appliance ${record.applianceId} lacks`,
    );
  }
}

function assertAmountInRange(recordId: string, amountMinor: number | null, currency: string): void {
  if (amountMinor !== null && !isAmountInRange(amountMinor, currency)) {
    throw new InvalidBackupError(
      'amountOutOfRange',
      `Record ${recordId} has amountMinor ${amountMinor}, above the limit for ${currency}`,
    );
  }
}

/** Checks the rules that span records, which no single record's schema can. */
export function assertHouseholdIntegrity(household: Household): void {
  const { appliances, parts, events, attachments, reminders } = household;
  const appliancesById = indexByUniqueField(appliances, 'id');
  const eventsById = indexByUniqueField(events, 'id');
  const remindersById = indexByUniqueField(reminders, 'id');
  indexByUniqueField(parts, 'id');
  indexByUniqueField(attachments, 'id');
  indexByUniqueField(attachments, 'relPath');

  function getAppliance({ id, applianceId }: ChildRecord) {
    const appliance = appliancesById.get(applianceId);
    if (appliance === undefined) {
      throw new InvalidBackupError(
        'danglingReference',
        `Record ${id} has applianceId ${applianceId}, which does not exist`,
      );
    }
    return appliance;
  }

  [...parts, ...reminders, ...attachments].forEach(getAppliance);
  for (const { id, priceMinor, currency } of appliances) {
    assertAmountInRange(id, priceMinor, currency);
  }
  for (const event of events) {
    assertAmountInRange(event.id, event.costMinor, getAppliance(event).currency);
    assertSiblingReference(event, event.reminderId, remindersById);
  }
  for (const attachment of attachments) {
    assertSiblingReference(attachment, attachment.eventId, eventsById);
  }
}
