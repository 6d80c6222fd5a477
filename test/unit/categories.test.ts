import { inferCategory, resolveCategory } from '../../src/domain/categories';

test.each([
  ['Fridge', 'refrigerator'],
  ['dishwasher', 'dishwasher'],
  ['Tumble dryer', 'dryer'],
  ['Washing machine', 'washer'],
  ['Fridge freezer', 'refrigerator'],
  ['Range hood', 'rangeHood'],
  ['Gas range', 'oven'],
  ['Microwave oven', 'microwave'],
  ['Sèche-linge', 'dryer'],
  ['Bedroom A/C', 'airConditioner'],
  ['Hair dryer', 'other'],
  ['Rice cooker', 'other'],
  ['', 'other'],
])('the name "%s" implies the category %s', (name, category) => {
  expect(inferCategory(name)).toBe(category);
});

test('a chosen category overrides the name', () => {
  expect(resolveCategory({ name: 'Fridge', category: 'freezer' })).toBe('freezer');
});
