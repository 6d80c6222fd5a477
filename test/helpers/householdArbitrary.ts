import fc from 'fast-check';
import { buildDataset, type Dataset } from '../../dev/datasets/dataset';
import { buildAppliance, buildEvent, buildPart, buildReminder } from '../../dev/datasets/records';
import { MAX_AMOUNT, MAX_IDENTIFIER_LENGTH, MAX_LEAD_DAYS } from '../../src/constants/limits';
import { APPLIANCE_CATEGORIES } from '../../src/domain/categories';
import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import { ATTACHMENT_KINDS, attachmentSchema } from '../../src/domain/records/attachment';

/** Any text that an editor saves: all of Unicode, trimmed and without NUL. */
const text = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: MAX_IDENTIFIER_LENGTH }),
    fc.string(),
    fc.constantFrom('007', '1e3', 'null', "'); DROP TABLE parts; --", 'a\r\n"b"\\', '../a#%?'),
  )
  .map(value => value.replaceAll('\0', '').trim())
  .filter(value => value !== '');
const optionalText = fc.option(text);
const date = fc.nat(40_000).map(dayCount => addCalendarDays('1970-01-01', dayCount));
const amountMinor = fc.option(fc.nat(MAX_AMOUNT));
const createList = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 3 });

const applianceFields = fc.record({
  name: text,
  category: fc.option(fc.constantFrom(...APPLIANCE_CATEGORIES)),
  brand: optionalText,
  model: optionalText,
  serial: optionalText,
  room: optionalText,
  retailer: optionalText,
  purchaseDate: fc.option(date),
  priceMinor: amountMinor,
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  installDate: fc.option(date),
  warrantyExpiry: fc.option(date),
  notes: optionalText,
});

const partFields = fc.record({
  kind: fc.constantFrom('filter', 'part'),
  label: text,
  partNumber: text,
  notes: optionalText,
  sortIndex: fc.nat(3),
});

const reminderFields = fc.record({
  kind: fc.constantFrom('filter', 'maintenance', 'warranty', 'custom'),
  title: text,
  dueDate: date,
  timeOfDay: fc.constantFrom('00:00', '09:30', '23:59'),
  repeatUnit: fc.constantFrom('none', 'days', 'months'),
  repeatEvery: fc.integer({ min: 1, max: 60 }),
  leadDays: fc.nat(MAX_LEAD_DAYS),
  state: fc.constantFrom('active', 'done', 'off'),
  notificationId: optionalText,
});

const eventFields = fc.record({
  type: fc.constantFrom('repair', 'maintenance'),
  date,
  title: text,
  partsUsed: optionalText,
  technician: optionalText,
  costMinor: amountMinor,
  notes: optionalText,
});

const attachmentFields = fc.record({
  kind: fc.constantFrom(...ATTACHMENT_KINDS),
  displayName: text,
  mimeType: fc.constantFrom(...attachmentSchema.shape.mimeType.options),
  bytes: fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }),
});

/** Event N refers to reminder N, and attachment N to event N, where those exist. */
const applianceRecords = fc
  .record({
    id: fc.uuid({ version: 4 }),
    fields: applianceFields,
    parts: createList(partFields),
    reminders: createList(reminderFields),
    events: createList(eventFields),
    attachments: createList(attachmentFields),
  })
  .map(({ id: applianceId, ...source }) => {
    const reminders = source.reminders.map(fields => buildReminder({ ...fields, applianceId }));
    const events = source.events.map((fields, index) =>
      buildEvent({ ...fields, applianceId, reminderId: reminders[index]?.id ?? null }),
    );
    return {
      appliance: buildAppliance({ ...source.fields, id: applianceId }),
      parts: source.parts.map(fields => buildPart({ ...fields, applianceId })),
      reminders,
      events,
      attachments: source.attachments.map((fields, index) => ({
        ...fields,
        applianceId,
        eventId: events[index]?.id ?? null,
      })),
    };
  });

export const householdArbitrary: fc.Arbitrary<Dataset> = fc
  .uniqueArray(applianceRecords, { maxLength: 4, selector: ({ appliance }) => appliance.id })
  .map(groups =>
    buildDataset(
      {
        appliances: groups.map(group => group.appliance),
        parts: groups.flatMap(group => group.parts),
        events: groups.flatMap(group => group.events),
        reminders: groups.flatMap(group => group.reminders),
      },
      groups.flatMap(group => group.attachments),
    ),
  );
