import type { CalendarDate } from '../../dates/calendarDate';
import { formatCalendarDate } from '../../dates/dateFormat';
import type { Appliance } from '../../records/appliance';
import { getWarrantyProgress, getWarrantyStatus } from '../../warranty';
import { listPurchaseDetails, type LabelledValue } from '../applianceRecord';
import { renderIdentifier, renderPlate } from './documentLayout';
import { html } from './html';

const NOT_RECORDED = html`<span class="secondary">Not recorded</span>`;

function renderDetails(details: LabelledValue[]) {
  const rows = details
    .filter(({ value }) => value !== null)
    .map(
      ({ label, value }) =>
        html`<div class="detail">
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return rows.length > 0 && html`<dl>${rows}</dl>`;
}

function renderPurchaseCard(appliance: Appliance) {
  const details = renderDetails(listPurchaseDetails(appliance));
  return (
    details &&
    html`<div class="card">
      <h2>Purchase</h2>
      ${details}
    </div>`
  );
}

function renderWarrantyCard(appliance: Appliance, today: CalendarDate) {
  const { warrantyExpiry } = appliance;
  if (warrantyExpiry === null) {
    return html`<div class="card">
      <h2>Warranty</h2>
      <p class="paragraph">No end date recorded.</p>
    </div>`;
  }
  const { state, label } = getWarrantyStatus(warrantyExpiry, today);
  const startDate = appliance.purchaseDate ?? appliance.installDate;
  const hasPeriod = startDate !== null && startDate < warrantyExpiry;
  const percent =
    hasPeriod && Math.round(getWarrantyProgress(startDate, warrantyExpiry, today) * 100);

  return html`<div class="card ${state}">
    <div class="heading">
      <h2>Warranty</h2>
      <span class="badge">${label}</span>
    </div>
    ${hasPeriod && html`<div class="progress"><div style="width: ${percent}%"></div></div>`}
    ${renderDetails([
      { label: 'From', value: hasPeriod ? formatCalendarDate(startDate) : null },
      { label: state === 'expired' ? 'Ended' : 'Ends', value: formatCalendarDate(warrantyExpiry) },
    ])}
  </div>`;
}

/** Renders the identifier plate, and the purchase and warranty cards below it. */
export function renderApplianceCards(appliance: Appliance, today: CalendarDate) {
  const plate = renderPlate([
    { label: 'Model', value: renderIdentifier(appliance.model) || NOT_RECORDED },
    { label: 'Serial', value: renderIdentifier(appliance.serial) || NOT_RECORDED },
  ]);
  return html`${plate}
    <div class="cards">
      ${renderPurchaseCard(appliance)} ${renderWarrantyCard(appliance, today)}
    </div>`;
}
