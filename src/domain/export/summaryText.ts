import type { CalendarDate } from '../dates/calendarDate';
import { formatCalendarDate } from '../dates/dateFormat';
import type { Appliance } from '../records/appliance';
import { EVENT_TYPE_LABELS } from '../records/serviceEvent';
import { joinDetails } from '../textFormat';
import { getWarrantyStatus } from '../warranty';
import {
  formatOptionalAmount,
  listPurchaseDetails,
  removeAmounts,
  type ApplianceRecord,
} from './applianceRecord';

const MAX_EVENT_COUNT = 5;

interface SummaryOptions {
  includesPrices: boolean;
  includesRetailer: boolean;
}

function listDetailLines(appliance: Appliance, today: CalendarDate): string[] {
  const { warrantyExpiry } = appliance;
  const isExpired = getWarrantyStatus(warrantyExpiry, today).state === 'expired';
  return [
    { label: 'Brand', value: appliance.brand },
    { label: 'Model', value: appliance.model },
    { label: 'Serial', value: appliance.serial },
    ...listPurchaseDetails(appliance),
    {
      label: isExpired ? 'Warranty ended' : 'Warranty ends',
      value: warrantyExpiry && formatCalendarDate(warrantyExpiry),
    },
  ]
    .filter(({ value }) => value !== null)
    .map(({ label, value }) => `${label}: ${value}`);
}

function buildBulletList(title: string, items: string[]): string[] {
  return items.length === 0 ? [] : ['', title, ...items.map(item => `• ${item}`)];
}

function listHistoryLines({ appliance, events }: ApplianceRecord): string[] {
  const title =
    events.length > MAX_EVENT_COUNT
      ? `Service history (last ${MAX_EVENT_COUNT} of ${events.length.toLocaleString()})`
      : 'Service history';
  const items = events.slice(0, MAX_EVENT_COUNT).map(event => {
    const details = joinDetails([
      EVENT_TYPE_LABELS[event.type],
      event.technician,
      formatOptionalAmount(event.costMinor, appliance.currency),
    ]);
    return `${formatCalendarDate(event.date)}: ${event.title} (${details})`;
  });
  return buildBulletList(title, items);
}

/** Builds the plain text for a message to a technician or a buyer. Empty fields have no line. */
export function buildSummaryText(
  storedRecord: ApplianceRecord,
  { includesPrices, includesRetailer }: SummaryOptions,
  today: CalendarDate,
): string {
  const record = includesPrices ? storedRecord : removeAmounts(storedRecord);
  const appliance = includesRetailer ? record.appliance : { ...record.appliance, retailer: null };
  const partItems = record.parts.map(part => `${part.label}: ${part.partNumber}`);
  return [
    appliance.name,
    ...listDetailLines(appliance, today),
    ...buildBulletList('Filters and parts', partItems),
    ...listHistoryLines(record),
  ].join('\n');
}
