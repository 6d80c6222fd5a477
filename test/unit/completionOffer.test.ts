import { buildReminder } from '../../dev/datasets/records';
import { getCompletionOffer } from '../../src/domain/completionOffer';

const today = '2027-01-10';
const reminder = buildReminder({ repeatUnit: 'months', repeatEvery: 3, dueDate: '2027-04-05' });
const latestEvent = { id: 'latest', date: '2027-01-05' };
const olderEvent = { id: 'older', date: '2026-11-01' };
const storedEvents = [latestEvent, olderEvent];

function getOfferedDate(event: { id: string; date: string }) {
  return getCompletionOffer({ reminder, event, storedEvents, today })?.nextDueDate;
}

test('a new latest event offers its date plus the interval', () => {
  expect(getOfferedDate({ id: 'new', date: today })).toBe('2027-04-10');
});

test('a new event before the latest completion offers nothing', () => {
  expect(getOfferedDate({ id: 'new', date: '2026-12-20' })).toBeUndefined();
});

test('an edit that keeps the date offers nothing, even if the due date was moved by hand', () => {
  const movedReminder = { ...reminder, dueDate: '2027-06-01' };

  expect(
    getCompletionOffer({ reminder: movedReminder, event: latestEvent, storedEvents, today }),
  ).toBeNull();
});

test('correcting the latest event offers the corrected due date', () => {
  expect(getOfferedDate({ ...latestEvent, date: '2027-01-02' })).toBe('2027-04-02');
});

test('correcting an older event offers nothing', () => {
  expect(getOfferedDate({ ...olderEvent, date: '2026-12-01' })).toBeUndefined();
});

test('correcting an older event to be the latest offers its new date plus the interval', () => {
  expect(getOfferedDate({ ...olderEvent, date: '2027-01-08' })).toBe('2027-04-08');
});

test('correcting the latest event to precede another one counts from that other event', () => {
  expect(getOfferedDate({ ...latestEvent, date: '2026-01-05' })).toBe('2027-02-01');
});

test('a first linked event whose next occurrence has passed offers nothing', () => {
  const event = { id: 'new', date: '2025-03-01' };

  expect(getCompletionOffer({ reminder, event, storedEvents: [], today })).toBeNull();
});

test('correcting the only completion offers a due date that has passed', () => {
  const event = { ...latestEvent, date: '2026-01-05' };

  const offer = getCompletionOffer({ reminder, event, storedEvents: [latestEvent], today });

  expect(offer?.nextDueDate).toBe('2026-04-05');
});

test('an event that yields the current due date offers nothing', () => {
  expect(getCompletionOffer({ reminder, event: latestEvent, storedEvents: [], today })).toBeNull();
});

test('a one-time reminder is offered without a next date', () => {
  const change = { reminder: buildReminder(), event: latestEvent, storedEvents: [], today };

  expect(getCompletionOffer(change)).toMatchObject({ nextDueDate: null });
});

test.each(['off', 'done'] as const)('a reminder that is %s offers nothing', state => {
  const event = { id: 'new', date: today };

  expect(
    getCompletionOffer({ reminder: { ...reminder, state }, event, storedEvents, today }),
  ).toBeNull();
});
