import type { ApplianceInput } from '../records/appliance';
import { adoptKnownSpelling, getSpellingKey } from '../suggestions';
import type { ImportRow } from './importPreview';

export interface StoredRecords {
  appliances: ApplianceInput[];
  /** The rooms in use, most frequent first. */
  rooms: string[];
}

export interface ComparedRow extends ImportRow {
  isDuplicate: boolean;
}

/** The category only selects an icon and suggestions, and a currency without a price says nothing. */
function getEqualityKey(appliance: ApplianceInput): string {
  return JSON.stringify([
    appliance.name,
    appliance.brand,
    appliance.model,
    appliance.serial,
    appliance.room && getSpellingKey(appliance.room),
    appliance.retailer,
    appliance.purchaseDate,
    appliance.priceMinor,
    appliance.priceMinor === null ? null : appliance.currency,
    appliance.installDate,
    appliance.warrantyExpiry,
    appliance.notes,
  ]);
}

/** Gives a room its stored spelling, or else its first spelling in the file. */
function createRoomNormalizer(storedRooms: string[]) {
  const roomsByKey = new Map<string, string>();
  return (room: string): string => {
    const key = getSpellingKey(room);
    const spelling = roomsByKey.get(key) ?? adoptKnownSpelling(room, storedRooms);
    roomsByKey.set(key, spelling);
    return spelling;
  };
}

/**
 * Marks duplicates and normalizes rooms. Each stored appliance matches one row, so two equal rows
 * are both new the first time and both duplicates the second time.
 */
export function compareWithStored(rows: ImportRow[], stored: StoredRecords): ComparedRow[] {
  const normalizeRoom = createRoomNormalizer(stored.rooms);
  const unmatchedCounts = new Map<string, number>();
  for (const key of stored.appliances.map(getEqualityKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }

  return rows.map(row => {
    const { appliance } = row;
    const key = getEqualityKey(appliance);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    unmatchedCounts.set(key, unmatchedCount - 1);
    return {
      ...row,
      appliance: { ...appliance, room: appliance.room && normalizeRoom(appliance.room) },
      isDuplicate: unmatchedCount > 0,
    };
  });
}
