import { buildAttachment, buildEvent } from '../../dev/datasets/records';
import { buildTimeline, sumCostsByYear } from '../../src/domain/timeline';

const TODAY = '2027-01-10';

test('a running total covers the event and all earlier ones', () => {
  const events = [24500, null, 4998].map(costMinor => buildEvent({ costMinor }));

  const totals = buildTimeline(events, []).map(entry => entry.runningTotalMinor);

  expect(totals).toEqual([29498, 4998, 4998]);
});

test('an entry has only the attachments of its event', () => {
  const event = buildEvent();
  const invoice = buildAttachment({ eventId: event.id });

  const [entry] = buildTimeline([event], [buildAttachment(), invoice]);

  expect(entry?.attachments).toEqual([invoice]);
});

test('yearly costs run from the first cost through the current year', () => {
  const events = [
    { date: '2025-12-31', costMinor: 300 },
    { date: '2025-01-01', costMinor: 200 },
    { date: '2020-01-01', costMinor: null },
  ];

  expect(sumCostsByYear(events, TODAY)).toEqual([
    { label: '2025', costMinor: 500 },
    { label: '2026', costMinor: 0 },
    { label: '2027', costMinor: 0 },
  ]);
});

test('a long history merges its oldest years into one period', () => {
  const events = ['2026', '2024', '2019'].map(year => ({ date: `${year}-06-01`, costMinor: 100 }));

  expect(sumCostsByYear(events, TODAY)).toEqual([
    { label: 'Earlier', costMinor: 200 },
    { label: '2025', costMinor: 0 },
    { label: '2026', costMinor: 100 },
    { label: '2027', costMinor: 0 },
  ]);
});

test('a cost in a future year has a period', () => {
  expect(sumCostsByYear([{ date: '2028-01-01', costMinor: 100 }], TODAY)).toEqual([
    { label: '2028', costMinor: 100 },
  ]);
});

test('events without costs have no periods', () => {
  expect(sumCostsByYear([{ date: TODAY, costMinor: 0 }], TODAY)).toEqual([]);
});
