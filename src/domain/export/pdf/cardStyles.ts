import { html } from './html';

export const CARD_STYLES = html`<style>
  .plate {
    margin-top: 14pt;
    padding: 4pt;
    border-radius: 12pt;
    background: var(--primary);
  }
  .plate dl {
    display: flex;
    flex-wrap: wrap;
    gap: 10pt 20pt;
    padding: 13pt 16pt;
    border: 0.75pt solid rgba(255, 255, 255, 0.25);
    border-radius: 9pt;
  }
  .plate dl > div {
    flex: 1;
    min-width: fit-content;
  }
  .plate dt {
    color: var(--identifierLabel);
    font-size: 8.5pt;
    font-weight: 600;
  }
  .plate dd {
    color: var(--identifierValue);
    font-size: 16pt;
    font-weight: 600;
  }
  .plate .identifier {
    font-size: inherit;
    font-weight: 400;
  }
  .plate .secondary {
    color: var(--identifierLabel);
    font-size: 11pt;
    font-weight: 400;
  }
  .cards {
    display: flex;
    gap: 12pt;
    margin-top: 12pt;
  }
  .card {
    flex: 1;
    padding: 11pt 14pt;
    break-inside: avoid;
    border: 0.75pt solid var(--border);
    border-radius: 10pt;
    background: var(--background);
  }
  .detail {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
    margin-top: 5pt;
  }
  .detail dt {
    flex: none;
    color: var(--textSecondary);
  }
  .detail dd {
    font-weight: 600;
    text-align: right;
  }
  .paragraph {
    margin-top: 5pt;
  }
  .badge {
    padding: 2pt 7pt;
    border-radius: 9pt;
    font-size: 8pt;
    font-weight: 600;
  }
  .active {
    --tone: var(--success);
    --toneContainer: var(--successContainer);
  }
  .expiring {
    --tone: var(--warning);
    --toneContainer: var(--warningContainer);
  }
  .expired {
    --tone: var(--textSecondary);
    --toneContainer: var(--inputBackground);
  }
  .badge,
  .status {
    color: var(--tone);
  }
  .badge {
    background: var(--toneContainer);
  }
  .progress {
    margin: 10pt 0 8pt;
    border-radius: 3pt;
    background: var(--border);
  }
  .progress div {
    height: 5pt;
    border-radius: 3pt;
    background: var(--tone);
  }
</style>`;
