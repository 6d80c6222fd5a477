import { renderMultilineText } from './documentLayout';
import { html, type HtmlValue } from './html';

export interface TableColumn<Item> {
  label: string;
  /** In points. Columns without a width share the remaining space. */
  width?: number;
  isAmount?: boolean;
  renderCell(item: Item): HtmlValue;
}

interface Table<Item> {
  title: string;
  caption?: string;
  columns: TableColumn<Item>[];
  items: Item[];
  /** Returns long text that spans the row below its cells. */
  getNote?(item: Item): string | null;
  /** Has one formatted amount per currency. Without amounts, the total is omitted. */
  total?: { label: string; amounts: string[] };
}

function renderCells<Item>(
  columns: TableColumn<Item>[],
  renderContent: (column: TableColumn<Item>) => HtmlValue,
) {
  const cells = columns.map(column => {
    const flex = column.width === undefined ? '1' : `0 0 ${column.width}pt`;
    const className = column.isAmount ? 'amount' : '';
    return html`<div class="${className}" style="flex: ${flex}">${renderContent(column)}</div>`;
  });
  return html`<div class="cells">${cells}</div>`;
}

function renderRow<Item>({ columns, getNote }: Table<Item>, item: Item) {
  const note = getNote?.(item) ?? null;
  return html`<div class="row">
    ${renderCells(columns, column => column.renderCell(item))}
    ${note !== null && html`<p class="note">${renderMultilineText(note)}</p>`}
  </div>`;
}

function renderTotal({ label, amounts }: { label: string; amounts: string[] }) {
  return (
    amounts.length > 0 &&
    html`<p class="total">${label} ${amounts.map(amount => html` <b>${amount}</b>`)}</p>`
  );
}

/**
 * Renders a titled table, or nothing when `items` is empty. Rows are blocks, because WebKit does
 * not apply `break-inside` to `tr`. The enclosing `table` only repeats the header on each page.
 */
export function renderTable<Item>(table: Table<Item>) {
  const { title, caption = null, columns, items, total } = table;
  if (items.length === 0) {
    return null;
  }
  return html`<section>
    <table>
      <thead>
        <tr>
          <td>
            <div class="heading">
              <h2>${title}</h2>
              <span class="secondary">${caption}</span>
            </div>
            <div class="labels">${renderCells(columns, column => column.label)}</div>
          </td>
        </tr>
      </thead>
      <tbody>
        <tr>
          <td>${items.map(item => renderRow(table, item))} ${total ? renderTotal(total) : null}</td>
        </tr>
      </tbody>
    </table>
  </section>`;
}
