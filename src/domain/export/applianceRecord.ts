import { formatCalendarDate } from '../dates/dateFormat';
import { formatAmount } from '../money/amountFormat';
import type { Appliance } from '../records/appliance';
import type { Attachment } from '../records/attachment';
import type { Part } from '../records/part';
import type { ServiceEvent } from '../records/serviceEvent';
import { maskAmounts } from './amountMasking';

/** An appliance with the child records that its summary and its PDF show. */
export interface ApplianceRecord {
  appliance: Appliance;
  parts: Part[];
  /** Newest first. */
  events: ServiceEvent[];
  attachments: Attachment[];
}

export interface LabelledValue {
  label: string;
  value: string | null;
}

// Excluded values are removed before rendering, so no template can show one by mistake.

/** Also masks the amounts typed into the text fields, except the model and the serial. */
export function removeApplianceAmounts(appliance: Appliance): Appliance {
  const { name, brand, room, retailer, notes } = appliance;
  return {
    ...appliance,
    priceMinor: null,
    name: maskAmounts(name),
    brand: brand && maskAmounts(brand),
    room: room && maskAmounts(room),
    retailer: retailer && maskAmounts(retailer),
    notes: notes && maskAmounts(notes),
  };
}

export function removeAmounts(record: ApplianceRecord): ApplianceRecord {
  return {
    appliance: removeApplianceAmounts(record.appliance),
    parts: record.parts.map(part => ({
      ...part,
      label: maskAmounts(part.label),
      notes: part.notes && maskAmounts(part.notes),
    })),
    events: record.events.map(event => ({
      ...event,
      costMinor: null,
      title: maskAmounts(event.title),
      partsUsed: event.partsUsed && maskAmounts(event.partsUsed),
      technician: event.technician && maskAmounts(event.technician),
      notes: event.notes && maskAmounts(event.notes),
    })),
    attachments: record.attachments.map(attachment => ({
      ...attachment,
      displayName: maskAmounts(attachment.displayName),
    })),
  };
}

export function removeNotes(record: ApplianceRecord): ApplianceRecord {
  return {
    ...record,
    appliance: { ...record.appliance, notes: null },
    parts: record.parts.map(part => ({ ...part, notes: null })),
    events: record.events.map(event => ({ ...event, notes: null })),
  };
}

export function formatOptionalAmount(amountMinor: number | null, currency: string): string | null {
  return amountMinor === null ? null : formatAmount(amountMinor, currency);
}

export function listPurchaseDetails(appliance: Appliance): LabelledValue[] {
  const { purchaseDate, priceMinor, currency, retailer, installDate } = appliance;
  return [
    { label: 'Purchased', value: purchaseDate && formatCalendarDate(purchaseDate) },
    { label: 'Price', value: formatOptionalAmount(priceMinor, currency) },
    { label: 'Retailer', value: retailer },
    { label: 'Installed', value: installDate && formatCalendarDate(installDate) },
  ];
}
