import {
  MAX_AMOUNT,
  MAX_FILE_NAME_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_LEAD_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PARTS_USED_LENGTH,
  MAX_REPEAT_EVERY,
  WARRANTY_EXPIRING_DAYS,
} from '../../src/constants/limits';
import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import { buildDataset, type Dataset } from './dataset';
import { drawFridgePhoto } from './images';
import { createPdfDocument } from './pdfDocument';
import { buildAppliance, buildEvent, buildPart, buildReminder } from './records';

/** Repeats `text` to exactly `length` characters, with no trailing space to be trimmed. */
function fillText(text: string, length = MAX_NAME_LENGTH): string {
  return `${text.padEnd(length - 1, text)}x`;
}

const NOTES = fillText(
  'Turn off the water supply before moving it away from the wall. ',
  MAX_NOTES_LENGTH,
);
const MAX_AMOUNT_MINOR = MAX_AMOUNT * 100;

/** Every field has its longest allowed value. It runs only in the browser. */
export function createLongestDataset(today: string): Dataset {
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);
  const applianceId = 'longest';
  const eventId = 'longest-event';

  const appliance = buildAppliance({
    id: applianceId,
    name: fillText('French door fridge with bottom freezer and water dispenser '),
    brand: fillText('Consolidated Household Machinery Works '),
    model: fillText('MODEL-WX9000/', MAX_IDENTIFIER_LENGTH),
    serial: fillText('SN0123456789', MAX_IDENTIFIER_LENGTH),
    room: fillText('Downstairs utility room behind the garage '),
    retailer: fillText('Northern Discount Kitchen and Laundry Warehouse '),
    purchaseDate: getDate(-700),
    installDate: getDate(-690),
    warrantyExpiry: getDate(WARRANTY_EXPIRING_DAYS),
    priceMinor: MAX_AMOUNT_MINOR,
    notes: NOTES,
  });
  const unbrokenAppliance = {
    ...appliance,
    id: 'unbroken',
    name: fillText('Waschmaschine'),
    room: fillText('Hauswirtschaftsraum'),
    currency: 'CHF',
  };

  const parts = (['filter', 'part'] as const).map((kind, sortIndex) =>
    buildPart({
      applianceId,
      kind,
      sortIndex,
      label: fillText('Activated carbon cartridge for the upper compartment '),
      partNumber: fillText('PN9876543210', MAX_IDENTIFIER_LENGTH),
      notes: NOTES,
    }),
  );
  const event = buildEvent({
    id: eventId,
    applianceId,
    type: 'repair',
    date: getDate(-30),
    title: fillText('Compressor and evaporator fan replaced after a power cut '),
    partsUsed: fillText('Compressor, start relay, evaporator fan, ', MAX_PARTS_USED_LENGTH),
    technician: fillText('Metropolitan Refrigeration Repair Cooperative '),
    costMinor: MAX_AMOUNT_MINOR,
    notes: NOTES,
  });
  const reminder = buildReminder({
    applianceId,
    title: fillText('Replace the water filter and flush the dispenser line '),
    dueDate: getDate(-365),
    repeatUnit: 'days',
    repeatEvery: MAX_REPEAT_EVERY.days,
  });
  const warrantyReminder = buildReminder({
    applianceId,
    kind: 'warranty',
    title: reminder.title,
    dueDate: getDate(WARRANTY_EXPIRING_DAYS),
    leadDays: MAX_LEAD_DAYS,
  });
  const displayName = fillText(
    'Extended warranty certificate and conditions ',
    MAX_FILE_NAME_LENGTH,
  );

  return buildDataset(
    {
      appliances: [appliance, unbrokenAppliance],
      parts,
      events: [event, { ...event, id: 'earlier-event', type: 'maintenance', date: getDate(-400) }],
      reminders: [reminder, warrantyReminder],
    },
    [
      { applianceId, displayName, kind: 'photo', mimeType: 'image/jpeg', bytes: drawFridgePhoto() },
      {
        applianceId,
        displayName,
        eventId,
        kind: 'warranty',
        bytes: createPdfDocument([{ title: 'Warranty certificate', lines: [] }]),
      },
    ],
  );
}
