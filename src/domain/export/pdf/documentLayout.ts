import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../../constants/messages';
import type { CalendarDate } from '../../dates/calendarDate';
import { formatCalendarDate } from '../../dates/dateFormat';
import { html, type HtmlValue } from './html';
import type { PageFormat } from './pageFormat';
import { renderStylesheet } from './stylesheet';

/** The printing web view has JavaScript enabled, so the policy forbids scripts and requests. */
const CONTENT_SECURITY_POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
/>`;

const LOGO = html`<svg width="24" height="24" viewBox="0 0 24 24" style="fill: var(--primary)">
  <rect width="24" height="24" rx="6" />
  <rect x="4.5" y="7" width="15" height="10" rx="2" fill="white" />
  <rect x="7" y="9.8" width="10" height="1.5" rx="0.75" />
  <rect x="7" y="12.7" width="6" height="1.5" rx="0.75" />
</svg>`;

export interface PrintSettings {
  pageFormat: PageFormat;
  today: CalendarDate;
}

interface DocumentContent {
  documentType: string;
  title: string;
  subtitle: string;
  body: HtmlValue;
  /** Follows the disclaimers. */
  appendix?: HtmlValue;
}

/** Renders the complete HTML document that both PDFs share. */
export function renderDocument(content: DocumentContent, settings: PrintSettings): string {
  const { documentType, title, subtitle, body, appendix = null } = content;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        ${CONTENT_SECURITY_POLICY}
        <title>${title}</title>
        ${renderStylesheet(settings.pageFormat)}
      </head>
      <body>
        <div class="masthead">
          ${LOGO}
          <b>${documentType}</b>
          <span>As of ${formatCalendarDate(settings.today)}</span>
        </div>
        <h1>${title}</h1>
        <p class="subtitle">${subtitle}</p>
        ${body}
        <footer class="secondary">
          <p>Made with Nameplate from the owner’s own records.</p>
          <p>${INDEPENDENCE_DISCLAIMER}</p>
          <p>${ADVICE_DISCLAIMER}</p>
        </footer>
        ${appendix}
      </body>
    </html>`.toString();
}

/** Renders the plum plate that opens a document. */
export function renderPlate(entries: { label: string; value: HtmlValue }[]) {
  const items = entries.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<div class="plate"><dl>${items}</dl></div>`;
}

export function renderTextSection(title: string, text: HtmlValue) {
  return html`<section>
    <h2>${title}</h2>
    <p class="paragraph">${text}</p>
  </section>`;
}

export function renderIdentifier(text: string | null) {
  return text !== null && html`<div class="identifier">${text}</div>`;
}

export function renderSecondaryText(text: string | null) {
  return html`<div class="secondary">${text}</div>`;
}

export function renderMultilineText(text: string | null) {
  return text !== null && html`<span class="multiline">${text}</span>`;
}
