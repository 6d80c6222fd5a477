import type { CalendarDate } from '../../dates/calendarDate';
import { formatCalendarDate } from '../../dates/dateFormat';
import { quoteCell, type CellReading, type ImportQuestion } from '../cellReading';
import {
  DATE_ORDERS,
  parseDateCandidates,
  type DateCandidates,
  type DateOrder,
} from './dateSpellings';
import type { MappedTable } from '../mappedTable';

type DateField = 'purchaseDate' | 'installDate' | 'warrantyExpiry';

/** A heading such as `Bought (DD/MM/YYYY)` declares the order. */
const HEADING_PATTERNS: Record<DateOrder, RegExp> = {
  monthFirst: /\bmm?\Wdd?\Wyy/i,
  dayFirst: /\bdd?\Wmm?\Wyy/i,
  yearFirst: /yy\Wmm?\Wdd?\b/i,
};

/** A formula over an empty cell yields a date just after 1900, and so does a misplaced number. */
const MIN_PLAUSIBLE_DATE = '1950-01-01';

function listDates(candidates: DateCandidates, orders: readonly DateOrder[]): CalendarDate[] {
  return [...new Set(orders.map(order => candidates[order]).filter(date => date !== null))];
}

/** Lists the orders that read every date of the column. A column of mixed orders allows all. */
function listPossibleOrders(columnCandidates: DateCandidates[], heading: string) {
  const readableCandidates = columnCandidates.filter(candidates =>
    DATE_ORDERS.some(order => candidates[order]),
  );
  const consistentOrders = DATE_ORDERS.filter(order =>
    readableCandidates.every(candidates => candidates[order]),
  );
  const declaredOrders = consistentOrders.filter(order => HEADING_PATTERNS[order].test(heading));
  return [declaredOrders, consistentOrders].find(orders => orders.length > 0) ?? DATE_ORDERS;
}

/** Returns a reader for the cells of `field`, which all share one day-month order. */
export function createDateReader(table: MappedTable, field: DateField) {
  const columnName = table.getColumnName(field);
  const candidatesByText = new Map(
    [...new Set(table.rows.map(row => table.getText(row, field)))].map(text => [
      text,
      parseDateCandidates(text, table.today),
    ]),
  );
  const orders = listPossibleOrders([...candidatesByText.values()], columnName);

  function buildQuestion([text, candidates]: [string, DateCandidates]): ImportQuestion {
    return {
      id: `dateOrder:${table.mapping.indexOf(field)}`,
      prompt: `In ${quoteCell(columnName)}, which date is ${quoteCell(text)}?`,
      options: orders.flatMap(order => {
        const date = candidates[order];
        return date ? { value: order, label: formatCalendarDate(date) } : [];
      }),
    };
  }

  const example = [...candidatesByText].find(
    ([, candidates]) => listDates(candidates, orders).length > 1,
  );
  const question = example && buildQuestion(example);
  const chosenOrder = question && orders.find(order => order === table.answers[question.id]);

  return (text: string): CellReading<CalendarDate> => {
    const candidates = candidatesByText.get(text);
    if (text === '' || candidates === undefined) {
      return { value: null };
    }
    const dates = listDates(candidates, orders);
    if (dates.length > 1 && !chosenOrder) {
      return { value: null, question };
    }
    const date = dates.length > 1 && chosenOrder ? candidates[chosenOrder] : dates[0];
    if (!date) {
      return {
        value: null,
        problem: `${quoteCell(text)} isn’t a date with a day, month and year.`,
      };
    }
    return {
      value: date,
      question: dates.length > 1 ? question : undefined,
      problem:
        date < MIN_PLAUSIBLE_DATE
          ? `${quoteCell(text)} is ${formatCalendarDate(date)}, which seems too long ago.`
          : undefined,
    };
  };
}
