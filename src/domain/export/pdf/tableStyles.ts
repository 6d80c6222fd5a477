import { html } from './html';

export const TABLE_STYLES = html`<style>
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
  }
  thead {
    break-after: avoid;
  }
  .row {
    padding: 6pt 8pt;
    border-bottom: 0.75pt solid var(--border);
    break-inside: avoid;
  }
  .cells {
    display: flex;
    gap: 10pt;
  }
  .cells > div {
    min-width: 0;
  }
  .amount {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .note {
    margin-top: 2pt;
    font-size: 8.5pt;
  }
  .labels {
    margin-top: 6pt;
    padding: 4pt 8pt;
    border-radius: 5pt;
    background: var(--primaryContainer);
    color: var(--primary);
    font-size: 8pt;
    font-weight: 600;
  }
  .total {
    padding: 7pt 8pt 0;
    break-before: avoid;
    break-inside: avoid;
    text-align: right;
  }
  .total b {
    margin-left: 12pt;
    white-space: nowrap;
  }
</style>`;
