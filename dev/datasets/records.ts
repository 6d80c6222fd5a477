import { createId } from '../../src/domain/ids';
import type { Appliance } from '../../src/domain/records/appliance';
import { getFileExtension, type Attachment } from '../../src/domain/records/attachment';
import type { Part } from '../../src/domain/records/part';
import type { Reminder } from '../../src/domain/records/reminder';
import type { ServiceEvent } from '../../src/domain/records/serviceEvent';

// Each builder returns a valid record with a new id and its optional fields empty.

const DEFAULT_TIMESTAMP = '2024-01-01T12:00:00.000Z';

export function buildAppliance(fields: Partial<Appliance> = {}): Appliance {
  return {
    id: createId(),
    name: 'Fridge',
    category: null,
    brand: null,
    model: null,
    serial: null,
    room: null,
    retailer: null,
    purchaseDate: null,
    priceMinor: null,
    currency: 'USD',
    installDate: null,
    warrantyExpiry: null,
    notes: null,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...fields,
  };
}

export function buildPart(fields: Partial<Part> = {}): Part {
  return {
    id: createId(),
    applianceId: createId(),
    kind: 'filter',
    label: 'Water filter',
    partNumber: 'WF-100',
    notes: null,
    sortIndex: 0,
    ...fields,
  };
}

export function buildEvent(fields: Partial<ServiceEvent> = {}): ServiceEvent {
  return {
    id: createId(),
    applianceId: createId(),
    type: 'maintenance',
    date: '2024-06-01',
    title: 'Cleaned the coils',
    partsUsed: null,
    technician: null,
    costMinor: null,
    notes: null,
    reminderId: null,
    ...fields,
  };
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: createId(),
    applianceId: createId(),
    kind: 'filter',
    title: 'Change the filter',
    dueDate: '2027-02-01',
    timeOfDay: '09:00',
    repeatUnit: 'none',
    repeatEvery: 0,
    leadDays: 0,
    state: 'active',
    notificationId: null,
    ...fields,
  };
}

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  const mimeType = fields.mimeType ?? 'application/pdf';
  const extension = getFileExtension(mimeType);
  return {
    id: createId(),
    applianceId: createId(),
    eventId: null,
    kind: 'receipt',
    displayName: `Receipt.${extension}`,
    mimeType,
    relPath: `files/${createId()}.${extension}`,
    sizeBytes: 1,
    addedAt: DEFAULT_TIMESTAMP,
    ...fields,
  };
}
