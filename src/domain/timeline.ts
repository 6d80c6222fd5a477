import type { CalendarDate } from './dates/calendarDate';
import type { Attachment } from './records/attachment';
import type { ServiceEvent } from './records/serviceEvent';

const MAX_PERIOD_COUNT = 4;

export interface TimelineEntry {
  event: ServiceEvent;
  /** The cost of this event and of all earlier ones. */
  runningTotalMinor: number;
  attachments: Attachment[];
}

export interface PeriodCost {
  /** A year, or "Earlier" for the sum of all years before the next period. */
  label: string;
  costMinor: number;
}

type DatedCost = Pick<ServiceEvent, 'date' | 'costMinor'>;

const getYear = (date: CalendarDate) => Number(date.slice(0, 4));

export function sumCosts(events: DatedCost[]): number {
  return events.reduce((totalMinor, event) => totalMinor + (event.costMinor ?? 0), 0);
}

/** `events` and the result are ordered newest first. */
export function buildTimeline(events: ServiceEvent[], attachments: Attachment[]): TimelineEntry[] {
  const attachmentsByEventId = new Map<string | null, Attachment[]>();
  for (const attachment of attachments) {
    const eventAttachments = attachmentsByEventId.get(attachment.eventId) ?? [];
    eventAttachments.push(attachment);
    attachmentsByEventId.set(attachment.eventId, eventAttachments);
  }

  let remainingMinor = sumCosts(events);
  return events.map(event => {
    const runningTotalMinor = remainingMinor;
    remainingMinor -= event.costMinor ?? 0;
    return { event, runningTotalMinor, attachments: attachmentsByEventId.get(event.id) ?? [] };
  });
}

/**
 * Sums the costs per year, oldest first, from the first cost through the current year. Years that
 * exceed `MAX_PERIOD_COUNT` are merged into the first period, so the periods add up to the total.
 */
export function sumCostsByYear(events: DatedCost[], today: CalendarDate): PeriodCost[] {
  const paidEvents = events.filter(event => event.costMinor);
  if (paidEvents.length === 0) {
    return [];
  }
  const paidYears = [...new Set(paidEvents.map(event => getYear(event.date)))];
  const lastYear = Math.max(getYear(today), ...paidYears);
  const yearCount = lastYear - Math.min(...paidYears) + 1;
  const periodCount = Math.min(yearCount, MAX_PERIOD_COUNT);
  const firstYear = lastYear - periodCount + 1;

  return Array.from({ length: periodCount }, (_, index) => {
    const year = firstYear + index;
    return {
      label: index === 0 && yearCount > periodCount ? 'Earlier' : String(year),
      costMinor: sumCosts(
        paidEvents.filter(event => Math.max(getYear(event.date), firstYear) === year),
      ),
    };
  });
}
