import { foldFieldText, type SearchEntry } from './searchIndex';
import type { SearchQuery } from './searchQuery';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** An excerpt's length, and the most characters in it before the first match. */
const EXCERPT_LENGTH = 90;
const EXCERPT_LEAD_LENGTH = 24;

/** Returns the indexes of the `characters` that are part of a match. */
function findMatchedIndexes(characters: string[], entry: SearchEntry, query: SearchQuery) {
  const comparedCharacters = query.isLiteral
    ? characters
    : characters.map(character => foldFieldText(entry.field, character));
  const comparedText = comparedCharacters.join('');
  // Folding drops and expands characters, so each offset in comparedText maps to its source.
  const sourceIndexes = comparedCharacters.flatMap((text, index) =>
    Array<number>(text.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of query.terms) {
    const offset = comparedText.indexOf(term);
    if (offset >= 0) {
      const lastIndex = sourceIndexes[offset + term.length - 1] ?? 0;
      for (let index = sourceIndexes[offset] ?? 0; index <= lastIndex; index++) {
        matchedIndexes.add(index);
      }
    }
  }
  return matchedIndexes;
}

/** Starts at a word boundary shortly before the first match, when the whole text is too long. */
function findExcerptStart(characters: string[], firstMatchIndex: number): number {
  if (characters.length <= EXCERPT_LENGTH || firstMatchIndex <= EXCERPT_LEAD_LENGTH) {
    return 0;
  }
  const spaceIndex = characters.indexOf(' ', firstMatchIndex - EXCERPT_LEAD_LENGTH);
  return spaceIndex >= 0 && spaceIndex < firstMatchIndex ? spaceIndex + 1 : firstMatchIndex;
}

/** Splits an excerpt of the entry's text into matched and unmatched segments. */
export function highlightMatch(entry: SearchEntry, query: SearchQuery): TextSegment[] {
  const characters = [...entry.text.normalize('NFC').replace(/\s+/g, ' ')];
  const matchedIndexes = findMatchedIndexes(characters, entry, query);
  const startIndex = findExcerptStart(characters, Math.min(...matchedIndexes));
  const endIndex = startIndex + EXCERPT_LENGTH;

  const segments: TextSegment[] = [];
  function appendText(text: string, isMatch: boolean) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += text;
    } else {
      segments.push({ text, isMatch });
    }
  }

  if (startIndex > 0) {
    appendText('…', false);
  }
  characters
    .slice(startIndex, endIndex)
    .forEach((character, offset) => appendText(character, matchedIndexes.has(startIndex + offset)));
  if (endIndex < characters.length) {
    appendText('…', false);
  }
  return segments;
}
