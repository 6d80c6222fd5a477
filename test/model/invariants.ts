import { FREE_APPLIANCE_LIMIT } from '../../src/constants/limits';
import type { Household } from '../../src/domain/records/household';
import type { TestServices } from '../helpers/createTestServices';
import type { Model } from './model';

/** The content depends on `displayName`, so a record with another record's file is detected. */
export function buildFileContent(displayName: string): Buffer {
  return Buffer.from(`%PDF-1.4\n${displayName}`);
}

export function expectNoDanglingRow(household: Household): void {
  const { appliances, parts, events, attachments, reminders } = household;
  const isDangling = (id: string | null, targets: { id: string }[]) =>
    id !== null && !targets.some(target => target.id === id);
  const danglingRows = [
    ...[...parts, ...events, ...attachments, ...reminders].filter(row =>
      isDangling(row.applianceId, appliances),
    ),
    ...events.filter(event => isDangling(event.reminderId, reminders)),
    ...attachments.filter(attachment => isDangling(attachment.eventId, events)),
  ];

  expect({ danglingRows }).toEqual({ danglingRows: [] });
}

export function expectNoMissingFile({ attachments }: Household, services: TestServices): void {
  const { disk } = services.adapters;
  const attachmentsWithoutFile = attachments.filter(attachment => {
    const path = services.getAttachmentPath(attachment);
    const expectedContent = buildFileContent(attachment.displayName);
    return !disk.hasFile(path) || !expectedContent.equals(disk.readFile(path));
  });

  expect({ attachmentsWithoutFile }).toEqual({ attachmentsWithoutFile: [] });
}

/** Each active reminder that is not overdue has one notification, and no other one is scheduled. */
export function expectMatchingNotifications(household: Household, services: TestServices): void {
  const { clock, reminderScheduler } = services.adapters;
  const expectedNotifications = household.reminders
    .filter(reminder => reminder.state === 'active')
    .map(({ applianceId, dueDate, timeOfDay }) => ({
      applianceId,
      fireAt: Date.parse(`${dueDate}T${timeOfDay}Z`),
    }))
    .filter(({ fireAt }) => fireAt > clock.getTimestamp())
    .map(({ applianceId, fireAt }) => `${applianceId} at ${fireAt}`);
  const notifications = reminderScheduler
    .listScheduled()
    .map(({ data, fireAt }) => `${data.applianceId} at ${fireAt}`);

  expect({ notifications: notifications.sort() }).toEqual({
    notifications: expectedNotifications.sort(),
  });
}

/** Counts the appliances past the limit. Those that `previousModel` already had do not count. */
export function countExcessAppliances(previousModel: Model, applianceCount: number): number {
  const allowedCount = Math.max(FREE_APPLIANCE_LIMIT, previousModel.appliances.length);
  return previousModel.isUnlocked ? 0 : Math.max(0, applianceCount - allowedCount);
}

export function expectNoExcessAppliance({ appliances }: Household, previousModel: Model): void {
  const excessApplianceCount = countExcessAppliances(previousModel, appliances.length);

  expect({ excessApplianceCount }).toEqual({ excessApplianceCount: 0 });
}
