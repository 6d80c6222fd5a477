import type { Part } from './records/part';

/** Describes each of `parts` that `partsUsed` does not list yet. */
export function suggestParts(parts: Part[], partsUsed: string): string[] {
  const descriptions = parts.map(({ label, partNumber }) => `${label} (${partNumber})`);
  return [...new Set(descriptions)].filter(description => !partsUsed.includes(description));
}

export function appendPart(partsUsed: string, description: string): string {
  const listedParts = partsUsed.replace(/[\s,]+$/, '');
  return listedParts === '' ? description : `${listedParts}, ${description}`;
}
