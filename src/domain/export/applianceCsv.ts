import Papa from 'papaparse';
import { APPLIANCE_CATEGORY_LABELS } from '../categories';
import { formatPlainAmount } from '../money/amountFormat';
import type { ApplianceInput } from '../records/appliance';

export interface ApplianceCsvRow extends ApplianceInput {
  partCount: number;
  eventCount: number;
}

/**
 * Matches text that a spreadsheet evaluates as a formula, and that text behind any number of
 * apostrophes. Export prefixes one apostrophe to both, so removing exactly one restores the value.
 */
export const FORMULA_PREFIX_PATTERN = /^'*[=+\-@\t\r]/;

const HEADER = [
  'Name',
  'Category',
  'Brand',
  'Model',
  'Serial',
  'Room',
  'Retailer',
  'Purchase date',
  'Price',
  'Currency',
  'Install date',
  'Warranty expiry',
  'Notes',
  'Part count',
  'Event count',
];

function buildCells(appliance: ApplianceCsvRow) {
  const { category, priceMinor, currency, partCount, eventCount } = appliance;
  return [
    appliance.name,
    category && APPLIANCE_CATEGORY_LABELS[category],
    appliance.brand,
    appliance.model,
    appliance.serial,
    appliance.room,
    appliance.retailer,
    appliance.purchaseDate,
    priceMinor === null ? null : formatPlainAmount(priceMinor, currency),
    currency,
    appliance.installDate,
    appliance.warrantyExpiry,
    appliance.notes,
    partCount,
    eventCount,
  ];
}

/** Builds RFC 4180 text. Excel reads it as UTF-8 only because of the byte order mark. */
export function buildApplianceCsv(rows: ApplianceCsvRow[]): string {
  const csv = Papa.unparse([HEADER, ...rows.map(buildCells)], {
    newline: '\r\n',
    escapeFormulae: FORMULA_PREFIX_PATTERN,
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
