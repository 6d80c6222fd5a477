import type { CalendarDate } from '../../dates/calendarDate';
import { formatCalendarDate } from '../../dates/dateFormat';
import { formatAmount } from '../../money/amountFormat';
import type { Appliance } from '../../records/appliance';
import { groupByRoom } from '../../rooms';
import { compareByName, compareText } from '../../textFolding';
import { formatCount } from '../../textFormat';
import { getWarrantyStatus } from '../../warranty';
import { formatOptionalAmount, removeApplianceAmounts } from '../applianceRecord';
import {
  renderDocument,
  renderIdentifier,
  renderPlate,
  renderSecondaryText,
  type PrintSettings,
} from './documentLayout';
import { html } from './html';
import { renderTable, type TableColumn } from './tableLayout';

/** Returns one total per currency, by currency code. Appliances without a price add none. */
function sumPricesByCurrency(appliances: Appliance[]) {
  const totalsByCurrency = new Map<string, number>();
  for (const { priceMinor, currency } of appliances) {
    if (priceMinor !== null) {
      totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + priceMinor);
    }
  }
  return [...totalsByCurrency]
    .map(([currency, totalMinor]) => ({ currency, amount: formatAmount(totalMinor, currency) }))
    .sort((first, second) => compareText(first.currency, second.currency));
}

function renderWarranty({ warrantyExpiry }: Appliance, today: CalendarDate) {
  if (warrantyExpiry === null) {
    return null;
  }
  const { state, label } = getWarrantyStatus(warrantyExpiry, today);
  return html`${formatCalendarDate(warrantyExpiry)}
    <div class="secondary status ${state}">${label}</div>`;
}

function renderIdentifiers({ model, serial }: Appliance) {
  return [
    renderIdentifier(model),
    serial !== null &&
      html`<div class="secondary">S/N <span class="identifier">${serial}</span></div>`,
  ];
}

function listColumns(hasPrices: boolean, today: CalendarDate): TableColumn<Appliance>[] {
  const priceColumn: TableColumn<Appliance> = {
    label: 'Price',
    width: 86,
    isAmount: true,
    renderCell: ({ priceMinor, currency }) => formatOptionalAmount(priceMinor, currency),
  };
  return [
    {
      label: 'Appliance',
      renderCell: ({ name, brand }) => html`<b>${name}</b>${renderSecondaryText(brand)}`,
    },
    { label: 'Model and serial', renderCell: renderIdentifiers },
    {
      label: 'Purchased',
      width: 66,
      renderCell: ({ purchaseDate }) => purchaseDate && formatCalendarDate(purchaseDate),
    },
    { label: 'Warranty end', width: 74, renderCell: appliance => renderWarranty(appliance, today) },
    ...(hasPrices ? [priceColumn] : []),
  ];
}

function renderOverview(appliances: Appliance[], today: CalendarDate) {
  const coveredCount = appliances.filter(({ warrantyExpiry }) =>
    ['active', 'expiring'].includes(getWarrantyStatus(warrantyExpiry, today).state),
  ).length;
  const unpricedCount = appliances.filter(({ priceMinor }) => priceMinor === null).length;
  const totals = sumPricesByCurrency(appliances);

  return [
    renderPlate([
      { label: 'Appliances', value: appliances.length.toLocaleString() },
      { label: 'Under warranty', value: coveredCount.toLocaleString() },
      ...totals.map(({ currency, amount }) => ({
        label: `Total paid, ${currency}`,
        value: amount,
      })),
    ]),
    totals.length > 0 &&
      unpricedCount > 0 &&
      html`<p class="paragraph secondary">
        Totals leave out ${formatCount(unpricedCount, 'appliance')} with no recorded price.
      </p>`,
  ];
}

function renderRooms(appliances: Appliance[], today: CalendarDate) {
  const columns = listColumns(
    appliances.some(({ priceMinor }) => priceMinor !== null),
    today,
  );
  const rooms = [
    ...groupByRoom(appliances),
    { name: 'No room recorded', appliances: appliances.filter(({ room }) => room === null) },
  ];
  return rooms.map(room =>
    renderTable({
      title: room.name,
      caption: formatCount(room.appliances.length, 'appliance'),
      columns,
      items: room.appliances,
      total: {
        label: 'Subtotal',
        amounts: sumPricesByCurrency(room.appliances).map(({ amount }) => amount),
      },
    }),
  );
}

export function renderInventoryDocument(
  storedAppliances: Appliance[],
  { includesPrices, ...settings }: PrintSettings & { includesPrices: boolean },
): string {
  const appliances = storedAppliances
    .map(appliance => (includesPrices ? appliance : removeApplianceAmounts(appliance)))
    .sort(compareByName);

  return renderDocument(
    {
      documentType: 'Household record',
      title: 'Home inventory',
      subtitle: 'Appliances, room by room',
      body: [renderOverview(appliances, settings.today), renderRooms(appliances, settings.today)],
    },
    settings,
  );
}
