import { buildReminder } from '../../dev/datasets/records';
import { listCareSuggestions } from '../../src/domain/careSuggestions';

const formatSuggestions = suggestions =>
  suggestions.map(({ title, monthCount }) => `${title} (${monthCount})`).join(', ');

test.each([
  ['refrigerator', 'Replace water filter (6), Clean coils (6)'],
  ['freezer', 'Defrost (6)'],
  ['dishwasher', 'Clean filter (1), Clean spray arms (3)'],
  ['washer', 'Cleaning cycle (1), Replace hoses (60)'],
  ['dryer', 'Clean vent duct (12)'],
  ['furnace', 'Replace air filter (3), Service (12)'],
  ['airConditioner', 'Replace air filter (3), Service (12)'],
  ['waterHeater', 'Flush tank (12), Check anode (12)'],
  ['rangeHood', 'Clean grease filter (1), Replace charcoal filter (6)'],
  ['airPurifier', 'Replace filter (6)'],
  ['vacuum', 'Clean filter (3)'],
  ['waterSoftener', 'Check salt (1)'],
  ['smokeAlarm', 'Test (1), Replace battery (12)'],
  ['television', ''],
])('the suggestions for %s are "%s"', (category, expected) => {
  expect(formatSuggestions(listCareSuggestions(category, []))).toBe(expected);
});

test('a suggestion is omitted when a reminder has its title in any case', () => {
  const reminders = [buildReminder({ title: 'clean COILS' })];

  expect(formatSuggestions(listCareSuggestions('refrigerator', reminders))).toBe(
    'Replace water filter (6)',
  );
});
