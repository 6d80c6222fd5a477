import { CARD_STYLES } from './cardStyles';
import { html } from './html';
import type { PageFormat } from './pageFormat';
import { TABLE_STYLES } from './tableStyles';

/** Each custom property repeats the light theme's token of the same name. */
const BASE_STYLES = html`<style>
  :root {
    --primary: #5b2a4a;
    --primaryContainer: #f3e9ef;
    --background: #faf8f6;
    --inputBackground: #f0ede8;
    --border: #e8e3df;
    --text: #1c1c1e;
    --textSecondary: #655f63;
    --success: #17695f;
    --successContainer: #e1f2ee;
    --warning: #7d5000;
    --warningContainer: #fbefd2;
    --identifierValue: #ffffff;
    --identifierLabel: #e2c6d7;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    padding: 0 1pt;
    color: var(--text);
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1 {
    margin-top: 18pt;
    font-size: 25pt;
    line-height: 1.15;
    letter-spacing: -0.4pt;
  }
  h2 {
    color: var(--primary);
    font-size: 12pt;
  }
  .masthead {
    display: flex;
    align-items: center;
    gap: 7pt;
    color: var(--textSecondary);
  }
  .masthead b {
    flex: 1;
    color: var(--primary);
    font-size: 10.5pt;
  }
  .subtitle {
    margin-top: 3pt;
    color: var(--textSecondary);
    font-size: 11.5pt;
  }
  .secondary {
    color: var(--textSecondary);
    font-size: 8.5pt;
  }
  .identifier {
    font-family: Menlo, 'Noto Sans Mono', monospace;
    font-size: 9pt;
  }
  .multiline {
    white-space: pre-wrap;
  }
  .heading {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 12pt;
  }
  .heading > span {
    flex: none;
  }
  section {
    margin-top: 18pt;
  }
  footer {
    margin-top: 22pt;
    break-inside: avoid;
  }
</style>`;

const APPENDIX_STYLES = html`<style>
  .appendix {
    margin-top: 0;
    page-break-before: always;
  }
  figure {
    margin-top: 12pt;
    break-inside: avoid;
  }
  figure img {
    display: block;
    width: 100%;
    height: 295pt;
    margin-bottom: 4pt;
    padding: 8pt;
    object-fit: contain;
    border: 0.75pt solid var(--border);
    border-radius: 10pt;
    background: var(--background);
  }
</style>`;

/** Page numbers appear only where the web view supports page margin boxes. */
export function renderStylesheet({ width, height, margin }: PageFormat) {
  const pageStyles = html`<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        color: var(--textSecondary);
        font: 8pt sans-serif;
      }
    }
  </style>`;
  return [pageStyles, BASE_STYLES, CARD_STYLES, TABLE_STYLES, APPENDIX_STYLES];
}
