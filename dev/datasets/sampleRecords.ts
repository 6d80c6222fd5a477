import { addCalendarDays } from '../../src/domain/dates/calendarDate';
import { WARRANTY_REMINDER_TITLE } from '../../src/domain/warrantyReminders';
import { buildAppliance, buildEvent, buildPart, buildReminder } from './records';

// Ids are fixed, so scripts can refer to these records. Dates are day offsets from today.

// prettier-ignore
const APPLIANCES = [
  // id, name, brand, model, serial, room, retailer, priceMinor, purchase day, warranty expiry day
  ['dishwasher', 'Dishwasher', 'Bosch', 'SHPM88Z75N', 'FD0309-00871', 'Kitchen', 'Best Buy', 129900, -240, 490],
  ['fridge', 'Fridge', 'LG', 'LRFXS2503S', 'XR-4471', 'Kitchen', 'Home Depot', 184900, -690, 40],
  ['furnace', 'Furnace', 'Carrier', '59SC5B060', '2819A53062', 'Basement', 'Valley Heating', 426000, -2620, -794],
  ['dryer', 'Tumble dryer', 'Miele', 'TXI680WP', '158302266', 'Laundry', null, null, null, null],
  ['washer', 'Washer', 'Miele', 'WXF660', '162590318', 'Laundry', 'Costco', 169900, -410, 320],
  ['water-heater', 'Water heater', 'Rheem', 'XE50T10H45U0', 'Q182036594', 'Basement', 'Home Depot', 157900, -1130, 2522],
  ['water-softener', 'Water softener', 'Whirlpool', 'WHES40E', '7358-22190', 'Basement', 'Lowe’s', 54900, -1500, -1135],
  ['air-conditioner', 'Window air conditioner', 'Midea', 'MAW08V1QWT', '340B9215086', 'Bedroom', 'Costco', 37999, -205, 160],
  ['oven', 'Wall oven', 'Électrolux', 'ECWS3011AS', 'AF23508816', 'Kitchen', 'Best Buy', 239900, -900, 926],
] as const;

// prettier-ignore
const PARTS = [
  // applianceId, kind, label, partNumber, notes
  ['fridge', 'filter', 'Water filter', 'LT1000P', 'Left wall, behind the top shelf'],
  ['fridge', 'filter', 'Air filter', 'LT120F', null],
  ['fridge', 'part', 'Ice maker', 'AEQ73110210', null],
  ['fridge', 'part', 'Door bin', 'AAP73631502', 'Right door, middle'],
  ['dishwasher', 'filter', 'Micro filter', '10002494', 'Twist left to remove'],
  ['furnace', 'filter', 'Air filter', '16x25x4 MERV 11', 'Arrow points toward the furnace'],
  ['furnace', 'part', 'Igniter', 'LH33ZG001', null],
  ['washer', 'part', 'Door seal', '10447120', null],
  ['dryer', 'filter', 'Plinth filter', '9164761', null],
  ['water-heater', 'part', 'Anode rod', 'SP11526C', null],
] as const;

// prettier-ignore
const EVENTS = [
  // id, applianceId, type, day, title, costMinor, technician, partsUsed, notes
  ['ice-maker', 'fridge', 'repair', -68, 'Ice maker replaced', 24500, 'Northside Repair', null, 'Stopped making ice. Quote case 4471 when calling.'],
  ['second-filter', 'fridge', 'maintenance', -172, 'Water filter changed', 4999, null, null, null],
  ['coils', 'fridge', 'maintenance', -308, 'Coils vacuumed', null, null, null, null],
  ['first-filter', 'fridge', 'maintenance', -508, 'Water filter changed', 4998, null, null, null],
  ['tune-up', 'furnace', 'maintenance', -95, 'Annual tune-up', 12900, 'Valley Heating', 'Air filter', 'Flame sensor cleaned.'],
  ['igniter', 'furnace', 'repair', -380, 'Igniter replaced', 21000, 'Valley Heating', 'Igniter LH33ZG001', 'No heat overnight; error code 34.'],
  ['drain-pump', 'washer', 'repair', -130, 'Drain pump cleared', 0, null, null, 'Covered by the warranty.'],
  ['tank-flush', 'water-heater', 'maintenance', -220, 'Tank flushed', null, null, null, null],
] as const;

// prettier-ignore
const REMINDERS = [
  // applianceId, kind, title, due day, repeat in months, state
  ['furnace', 'filter', 'Replace air filter', -3, 3, 'active'],
  ['fridge', 'warranty', WARRANTY_REMINDER_TITLE, 10, 0, 'active'],
  ['fridge', 'filter', 'Replace water filter', 12, 6, 'active'],
  ['dishwasher', 'maintenance', 'Clean filter', 23, 1, 'active'],
  ['dryer', 'maintenance', 'Clean vent duct', 140, 12, 'off'],
] as const;

export function createSampleRecords(today: string) {
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);

  return {
    appliances: APPLIANCES.map(
      ([id, name, brand, model, serial, room, retailer, priceMinor, purchaseDay, expiryDay]) =>
        buildAppliance({
          id,
          name,
          brand,
          model,
          serial,
          room,
          retailer,
          priceMinor,
          purchaseDate: purchaseDay === null ? null : getDate(purchaseDay),
          installDate: purchaseDay === null ? null : getDate(purchaseDay + 3),
          warrantyExpiry: expiryDay === null ? null : getDate(expiryDay),
          notes: id === 'furnace' ? 'The shut-off switch is at the top of the stairs.' : null,
        }),
    ),
    parts: PARTS.map(([applianceId, kind, label, partNumber, notes], sortIndex) =>
      buildPart({ applianceId, kind, label, partNumber, notes, sortIndex }),
    ),
    events: EVENTS.map(
      ([id, applianceId, type, day, title, costMinor, technician, partsUsed, notes]) =>
        buildEvent({
          id,
          applianceId,
          type,
          date: getDate(day),
          title,
          costMinor,
          technician,
          partsUsed,
          notes,
        }),
    ),
    reminders: REMINDERS.map(([applianceId, kind, title, day, repeatEvery, state]) =>
      buildReminder({
        applianceId,
        kind,
        title,
        state,
        repeatEvery,
        dueDate: getDate(day),
        repeatUnit: repeatEvery === 0 ? 'none' : 'months',
        leadDays: kind === 'warranty' ? 30 : 0,
      }),
    ),
  };
}
