import { parseSearchQuery, searchAppliances } from '../../src/domain/search/searchQuery';
import { createTestServices } from '../helpers/createTestServices';

let documents;

beforeAll(async () => {
  const { createAppliance, createPart, createEvent, searchService } = await createTestServices();
  const fridge = await createAppliance({
    name: 'Fridge',
    brand: 'LG',
    model: 'LRFXS 2503S',
    serial: 'XR-4471',
    retailer: 'Lowe’s',
  });
  const dryer = await createAppliance({ name: 'Dryer', brand: 'Électrolux', room: 'Laundry' });
  await createAppliance({ name: 'Dishwasher', brand: 'Bosch' });
  await createAppliance({ name: 'Oven', brand: 'Bosch' });
  await createPart({ applianceId: fridge.id, partNumber: 'LT-1000P' });
  await createEvent({ applianceId: dryer.id, notes: 'Belt was 20% off, bought with the oven' });
  documents = await searchService.loadSearchIndex();
});

function listMatches(searchText) {
  return searchAppliances(documents, parseSearchQuery(searchText)).flatMap(
    ({ appliance, matches }) => matches.map(match => `${appliance.name}.${match.field}`),
  );
}

test.each(['4471', 'xr4471', 'XR 4471 ', 'xr - 4471'])(
  '"%s" finds the serial XR-4471',
  searchText => {
    expect(listMatches(searchText)).toEqual(['Fridge.serial']);
  },
);

test.each([
  ['fridge', 'Fridge.name'],
  ['electrolux', 'Dryer.brand'],
  ['lrfxs2503', 'Fridge.model'],
  ['LAUNDRY', 'Dryer.room'],
  ["lowe's", 'Fridge.retailer'],
  ['lt1000p', 'Fridge.partNumber'],
  ['belt', 'Dryer.eventNote'],
])('"%s" finds %s', (searchText, expected) => {
  expect(listMatches(searchText)).toEqual([expected]);
});

test.each(['dishwasher bosch', 'bosch dishwasher'])(
  '"%s" finds only the Bosch dishwasher',
  searchText => {
    expect(listMatches(searchText)).toEqual(['Dishwasher.name', 'Dishwasher.brand']);
  },
);

test('"%" finds only text with a percent sign', () => {
  expect(listMatches('%')).toEqual(['Dryer.eventNote']);
});

test.each(['_', '.*', ' '])('"%s" is not a wildcard', searchText => {
  expect(listMatches(searchText)).toEqual([]);
});

test('a match in an appliance’s own fields precedes a match in an event', () => {
  expect(listMatches('oven')).toEqual(['Oven.name', 'Dryer.eventNote']);
});

test('an indexed appliance has its photo', async () => {
  const { createAttachment, searchService } = await createTestServices();
  const photo = await createAttachment({ kind: 'photo', mimeType: 'image/jpeg' });

  const [{ appliance }] = await searchService.loadSearchIndex();

  expect(appliance.photoRelPath).toBe(photo.relPath);
});
