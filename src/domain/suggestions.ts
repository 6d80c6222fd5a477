import { foldCaseAndAccents } from './textFolding';

const MAX_SUGGESTION_COUNT = 6;

/** Values with the same key are spellings of one value: `kitchen` and `Kitchen`. */
export function getSpellingKey(value: string): string {
  return foldCaseAndAccents(value).trim().replace(/\s+/g, ' ');
}

/** Keeps the first spelling of each value. */
export function removeDuplicateSpellings(values: string[]): string[] {
  const valuesByKey = new Map<string, string>();
  for (const value of new Set(values)) {
    const key = getSpellingKey(value);
    valuesByKey.set(key, valuesByKey.get(key) ?? value);
  }
  return [...valuesByKey.values()];
}

/** Returns the entry of `knownValues` that is a spelling of `value`, or else `value`. */
export function adoptKnownSpelling(value: string, knownValues: string[]): string {
  const key = getSpellingKey(value);
  return knownValues.find(knownValue => getSpellingKey(knownValue) === key) ?? value;
}

/** Returns the first entries of `knownValues` that contain `typedText` and differ from it. */
export function filterSuggestions(knownValues: string[], typedText: string): string[] {
  const typedKey = getSpellingKey(typedText);
  return knownValues
    .filter(value => value !== typedText && getSpellingKey(value).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
