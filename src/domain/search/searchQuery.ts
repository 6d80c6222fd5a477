import { foldProse } from '../textFolding';
import type { SearchDocument, SearchEntry } from './searchIndex';

export interface SearchQuery {
  /** Every term must occur in some value of an appliance, in any order. */
  terms: string[];
  /** A query of only punctuation, such as `%`, is compared with the unfolded text. */
  isLiteral: boolean;
}

export interface SearchResult<Subject> {
  appliance: Subject;
  matches: SearchEntry[];
}

function splitWords(text: string): string[] {
  return [...new Set(text.split(/\s+/).filter(Boolean))];
}

export function parseSearchQuery(text: string): SearchQuery {
  const terms = splitWords(foldProse(text));
  return terms.length > 0
    ? { terms, isLiteral: false }
    : { terms: splitWords(text), isLiteral: true };
}

/** Returns the entries that match, or none unless every term occurs in `entries`. */
function findMatches(entries: SearchEntry[], { terms, isLiteral }: SearchQuery): SearchEntry[] {
  const containsTerm = (entry: SearchEntry, term: string) =>
    (isLiteral ? entry.text : entry.foldedText).includes(term);

  const completeMatches = entries.filter(entry => terms.every(term => containsTerm(entry, term)));
  if (completeMatches.length > 0 || terms.length === 1) {
    return completeMatches;
  }
  // The terms are spread over several values; the first value that holds each term explains the result.
  const firstMatches = terms.map(term => entries.find(entry => containsTerm(entry, term)));
  return firstMatches.includes(undefined)
    ? []
    : entries.filter(entry => firstMatches.includes(entry));
}

/** Lists appliances that match in their own fields before those that match only in a part or event. */
export function searchAppliances<Subject extends { id: string }>(
  documents: SearchDocument<Subject>[],
  query: SearchQuery,
): SearchResult<Subject>[] {
  if (query.terms.length === 0) {
    return [];
  }
  const results = documents
    .map(({ appliance, entries }) => ({ appliance, matches: findMatches(entries, query) }))
    .filter(result => result.matches.length > 0);
  const isDirectMatch = ({ appliance, matches }: SearchResult<Subject>) =>
    matches[0]?.recordId === appliance.id;
  return [...results.filter(isDirectMatch), ...results.filter(result => !isDirectMatch(result))];
}
