import { foldIdentifier, foldProse } from '../textFolding';

const APPLIANCE_SEARCH_FIELDS = ['name', 'brand', 'model', 'serial', 'room', 'retailer'] as const;

export type SearchField = (typeof APPLIANCE_SEARCH_FIELDS)[number] | 'partNumber' | 'eventNote';

/** One searchable value. */
export interface SearchEntry {
  field: SearchField;
  /** The id of the appliance, part or event that holds the value. */
  recordId: string;
  text: string;
  foldedText: string;
}

/** An appliance with its own searchable values and those of its parts and events. */
export interface SearchDocument<Subject> {
  appliance: Subject;
  entries: SearchEntry[];
}

type SearchableAppliance = { id: string } & Record<
  (typeof APPLIANCE_SEARCH_FIELDS)[number],
  string | null
>;

interface ChildText {
  id: string;
  applianceId: string;
  text: string;
}

export function isIdentifierField(field: SearchField): boolean {
  return field === 'model' || field === 'serial' || field === 'partNumber';
}

export function foldFieldText(field: SearchField, text: string): string {
  return isIdentifierField(field) ? foldIdentifier(text) : foldProse(text);
}

export function buildSearchIndex<Subject extends SearchableAppliance>(
  appliances: Subject[],
  partNumbers: ChildText[],
  eventNotes: ChildText[],
): SearchDocument<Subject>[] {
  const documents = appliances.map(appliance => ({ appliance, entries: [] as SearchEntry[] }));
  const entriesById = new Map(documents.map(({ appliance, entries }) => [appliance.id, entries]));

  function addEntry(
    applianceId: string,
    field: SearchField,
    recordId: string,
    text: string | null,
  ) {
    if (text !== null) {
      const foldedText = foldFieldText(field, text);
      entriesById.get(applianceId)?.push({ field, recordId, text, foldedText });
    }
  }

  for (const appliance of appliances) {
    for (const field of APPLIANCE_SEARCH_FIELDS) {
      addEntry(appliance.id, field, appliance.id, appliance[field]);
    }
  }
  partNumbers.forEach(part => addEntry(part.applianceId, 'partNumber', part.id, part.text));
  eventNotes.forEach(event => addEntry(event.applianceId, 'eventNote', event.id, event.text));
  return documents;
}
