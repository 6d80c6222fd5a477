import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import type { Appliance } from '../../src/domain/records/appliance';
import type { Household } from '../../src/domain/records/household';
import type { Part } from '../../src/domain/records/part';
import type { Reminder } from '../../src/domain/records/reminder';
import type { ServiceEvent } from '../../src/domain/records/serviceEvent';
import { createRandom, type Random } from './random';
import vocabulary from './vocabulary.json';

/** The proportions of the benchmark set, which has 1,000 appliances. */
export function getScaledCounts(applianceCount: number) {
  return {
    applianceCount,
    partCount: applianceCount * 5,
    eventCount: applianceCount * 20,
    reminderCount: applianceCount * 2,
  };
}

type LargeHouseholdOptions = ReturnType<typeof getScaledCounts> & { seed: number; today: string };

function generateIdentifier(random: Random): string {
  return random.fillPattern(random.pickItem(vocabulary.identifierPatterns));
}

function generateNotes(random: Random): string {
  const { observations, followUps } = vocabulary;
  return `${random.pickItem(observations)} ${random.pickItem(followUps)}`.replace(
    /(AA-)?9+/g,
    random.fillPattern,
  );
}

function generateAppliance(random: Random, today: string, index: number): Appliance {
  const { pickInteger, pickItem, pickOptional } = random;
  const purchaseDate = addCalendarDays(today, -pickInteger(30, 2500));
  const createdAt = `${purchaseDate}T12:00:00.000Z`;
  return {
    id: random.createId(),
    name: `${pickItem(vocabulary.applianceNames)} ${index + 1}`,
    category: null,
    brand: pickItem(vocabulary.brands),
    model: generateIdentifier(random),
    serial: generateIdentifier(random),
    room: pickOptional(95, pickItem(vocabulary.rooms)),
    retailer: pickOptional(80, pickItem(vocabulary.retailers)),
    purchaseDate,
    priceMinor: pickOptional(85, pickInteger(2000, 450_000)),
    currency: 'USD',
    installDate: pickOptional(60, addCalendarDays(purchaseDate, pickInteger(0, 14))),
    warrantyExpiry: pickOptional(85, addCalendarDays(purchaseDate, 365 * pickItem([1, 2, 5, 10]))),
    notes: pickOptional(30, generateNotes(random)),
    createdAt,
    updatedAt: createdAt,
  };
}

function generatePart(random: Random, applianceId: string, sortIndex: number): Part {
  const label = random.pickItem(vocabulary.components);
  return {
    id: random.createId(),
    applianceId,
    kind: label.endsWith('filter') ? 'filter' : 'part',
    label,
    partNumber: generateIdentifier(random),
    notes: random.pickOptional(20, generateNotes(random)),
    sortIndex,
  };
}

function generateEvent(random: Random, applianceId: string, today: string): ServiceEvent {
  const { pickInteger, pickItem, pickOptional } = random;
  const component = pickItem(vocabulary.components);
  return {
    id: random.createId(),
    applianceId,
    type: pickItem(['repair', 'maintenance', 'maintenance'] as const),
    date: addCalendarDays(today, -pickInteger(0, 1800)),
    title: `${component} ${pickItem(vocabulary.actions)}`,
    partsUsed: pickOptional(35, `${component} ${generateIdentifier(random)}`),
    technician: pickOptional(45, pickItem(vocabulary.technicians)),
    costMinor: pickOptional(70, pickInteger(0, 45_000)),
    notes: pickOptional(75, generateNotes(random)),
    reminderId: null,
  };
}

function generateReminder(random: Random, applianceId: string, today: string): Reminder {
  const component = random.pickItem(vocabulary.components).toLowerCase();
  const isFilter = component.endsWith('filter');
  return {
    id: random.createId(),
    applianceId,
    kind: isFilter ? 'filter' : 'maintenance',
    title: `${isFilter ? 'Replace' : 'Check'} ${component}`,
    dueDate: addCalendarDays(today, random.pickInteger(-20, 365)),
    timeOfDay: random.pickItem(['08:30', '09:00', '18:00']),
    repeatUnit: 'months',
    repeatEvery: random.pickItem([1, 3, 6, 12]),
    leadDays: 0,
    state: random.pickOptional(10, 'off' as const) ?? 'active',
    notificationId: null,
  };
}

/**
 * Equal options give an equal household. It has no attachments, and also runs in Node. The first
 * appliance has a long timeline: one event for each appliance in the household.
 */
export function createLargeHousehold(options: LargeHouseholdOptions): Household {
  const { applianceCount, partCount, eventCount, reminderCount, seed, today } = options;
  const random = createRandom(seed);
  const appliances = Array.from({ length: applianceCount }, (_item, index) =>
    generateAppliance(random, today, index),
  );
  const pickApplianceIds = (length: number) =>
    Array.from({ length }, () => random.pickItem(appliances).id);
  const eventApplianceIds = [
    ...appliances.slice(0, 1).flatMap(({ id }) => Array<string>(applianceCount).fill(id)),
    ...pickApplianceIds(eventCount - applianceCount),
  ];

  return {
    appliances,
    parts: pickApplianceIds(partCount).map((id, index) => generatePart(random, id, index)),
    events: eventApplianceIds.map(id => generateEvent(random, id, today)),
    reminders: pickApplianceIds(reminderCount).map(id => generateReminder(random, id, today)),
    attachments: [],
  };
}
