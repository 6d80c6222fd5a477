import type { ApplianceCategory } from './categories';
import type { Reminder } from './records/reminder';
import { foldCaseAndAccents } from './textFolding';

export interface CareSuggestion {
  kind: 'filter' | 'maintenance';
  title: string;
  monthCount: number;
}

const HEATING_AND_COOLING_CARE: CareSuggestion[] = [
  { kind: 'filter', title: 'Replace air filter', monthCount: 3 },
  { kind: 'maintenance', title: 'Service', monthCount: 12 },
];

const SUGGESTIONS_BY_CATEGORY: Partial<Record<ApplianceCategory, CareSuggestion[]>> = {
  refrigerator: [
    { kind: 'filter', title: 'Replace water filter', monthCount: 6 },
    { kind: 'maintenance', title: 'Clean coils', monthCount: 6 },
  ],
  freezer: [{ kind: 'maintenance', title: 'Defrost', monthCount: 6 }],
  dishwasher: [
    { kind: 'filter', title: 'Clean filter', monthCount: 1 },
    { kind: 'maintenance', title: 'Clean spray arms', monthCount: 3 },
  ],
  washer: [
    { kind: 'maintenance', title: 'Cleaning cycle', monthCount: 1 },
    { kind: 'maintenance', title: 'Replace hoses', monthCount: 60 },
  ],
  dryer: [{ kind: 'maintenance', title: 'Clean vent duct', monthCount: 12 }],
  furnace: HEATING_AND_COOLING_CARE,
  airConditioner: HEATING_AND_COOLING_CARE,
  waterHeater: [
    { kind: 'maintenance', title: 'Flush tank', monthCount: 12 },
    { kind: 'maintenance', title: 'Check anode', monthCount: 12 },
  ],
  rangeHood: [
    { kind: 'filter', title: 'Clean grease filter', monthCount: 1 },
    { kind: 'filter', title: 'Replace charcoal filter', monthCount: 6 },
  ],
  airPurifier: [{ kind: 'filter', title: 'Replace filter', monthCount: 6 }],
  vacuum: [{ kind: 'filter', title: 'Clean filter', monthCount: 3 }],
  waterSoftener: [{ kind: 'maintenance', title: 'Check salt', monthCount: 1 }],
  smokeAlarm: [
    { kind: 'maintenance', title: 'Test', monthCount: 1 },
    { kind: 'maintenance', title: 'Replace battery', monthCount: 12 },
  ],
};

export function isSuggestionAdded({ title }: CareSuggestion, reminders: Reminder[]): boolean {
  return reminders.some(
    reminder => foldCaseAndAccents(reminder.title) === foldCaseAndAccents(title),
  );
}

/** Lists the category's typical care, without the entries that are already in `reminders`. */
export function listCareSuggestions(
  category: ApplianceCategory,
  reminders: Reminder[],
): CareSuggestion[] {
  const suggestions = SUGGESTIONS_BY_CATEGORY[category] ?? [];
  return suggestions.filter(suggestion => !isSuggestionAdded(suggestion, reminders));
}
