/** What a column can hold, with its user-facing label. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  category: 'Category',
  brand: 'Brand',
  model: 'Model',
  serial: 'Serial',
  room: 'Room',
  retailer: 'Retailer',
  purchaseDate: 'Purchase date',
  price: 'Price',
  currency: 'Currency',
  installDate: 'Install date',
  warrantyExpiry: 'Warranty expiry',
  warrantyYears: 'Warranty years',
  warrantyMonths: 'Warranty months',
  warrantyDays: 'Warranty days',
  lifetimeWarranty: 'Lifetime warranty',
  notes: 'Notes',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The field of each column, by column index. Only `notes` can have several columns. */
export type ColumnMapping = (ImportField | null)[];

/** Assigns `field` to the column, and unassigns the column that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && field !== 'notes' ? null : currentField;
  });
}
