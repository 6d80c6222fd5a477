/** Letters that Unicode decomposition leaves unchanged, with the spelling that people type. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Removes differences of case and accents. */
export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıς]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Removes differences of case, accents and punctuation. Word boundaries remain. */
export function foldProse(text: string): string {
  return foldCaseAndAccents(text).replace(/[^\p{L}\p{M}\p{N}\s]/gu, '');
}

/** Removes differences of case, accents, punctuation and spacing. */
export function foldIdentifier(text: string): string {
  return foldProse(text).replace(/\s/g, '');
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders text alphabetically in the device's locale, with `Room 2` before `Room 10`. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareText(first.name, second.name);
}
