import { highlightMatch } from '../../src/domain/search/highlight';
import { parseSearchQuery } from '../../src/domain/search/searchQuery';

function markMatches(field, text, searchText) {
  return highlightMatch({ field, text, recordId: '', foldedText: '' }, parseSearchQuery(searchText))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['serial', 'XR-4471', '4471', 'XR-[4471]'],
  ['serial', 'XR-4471', 'xr4471', '[XR-4471]'],
  ['brand', 'Électrolux', 'elec', '[Élec]trolux'],
  ['name', 'Große Truhe', 'grosse', '[Große] Truhe'],
  ['name', '🧊 Ice maker', 'ice', '🧊 [Ice] maker'],
  ['eventNote', 'Got 20% off', '%', 'Got 20[%] off'],
])('in the %s "%s", searching "%s" marks %s', (field, text, searchText, expected) => {
  expect(markMatches(field, text, searchText)).toBe(expected);
});

test('a long note is shortened to the words around the match', () => {
  const note = `${'before '.repeat(40)}case 4471 ${'after '.repeat(40)}`;

  expect(markMatches('eventNote', note, '4471')).toMatch(
    /^…before before case \[4471\] after .{0,70}…$/,
  );
});
