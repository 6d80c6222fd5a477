import { formatCalendarDate } from '../dates/dateFormat';
import { formatAmount } from '../money/amountFormat';
import type { Appliance } from '../records/appliance';
import type { Attachment } from '../records/attachment';
import type { Part } from '../records/part';
import type { ServiceEvent } from '../records/serviceEvent';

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

export const EVENT_TYPE_LABELS: Record<ServiceEvent['type'], string> = {
  repair: 'Repair',
  maintenance: 'Maintenance',
};

// Excluded values are removed before rendering, so no template can show one by mistake.

export function removeAmounts(record: ApplianceRecord): ApplianceRecord {
  return {
    ...record,
    appliance: { ...record.appliance, priceMinor: null },
    events: record.events.map(event => ({ ...event, costMinor: null })),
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
