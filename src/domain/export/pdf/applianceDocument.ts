import { formatCalendarDate } from '../../dates/dateFormat';
import { formatAmount } from '../../money/amountFormat';
import {
  ATTACHMENT_KIND_LABELS,
  getFileExtension,
  type Attachment,
} from '../../records/attachment';
import { PART_KIND_LABELS, type Part } from '../../records/part';
import { EVENT_TYPE_LABELS, type ServiceEvent } from '../../records/serviceEvent';
import { formatCount, joinDetails } from '../../textFormat';
import { sumCosts } from '../../timeline';
import { formatOptionalAmount, type ApplianceRecord } from '../applianceRecord';
import { renderApplianceCards } from './applianceCards';
import {
  renderDocument,
  renderIdentifier,
  renderMultilineText,
  renderSecondaryText,
  renderTextSection,
  type PrintSettings,
} from './documentLayout';
import { html } from './html';
import { renderEmbeddedImages, renderOmittedImages, type ImageAppendix } from './imageAppendix';
import { renderTable, type TableColumn } from './tableLayout';

interface ApplianceDocumentOptions extends PrintSettings {
  imageAppendix: ImageAppendix | null;
}

function renderParts(parts: Part[]) {
  return renderTable({
    title: 'Filters and parts',
    items: parts,
    columns: [
      { label: 'Name', renderCell: part => html`<b>${part.label}</b>` },
      { label: 'Type', width: 70, renderCell: part => PART_KIND_LABELS[part.kind] },
      { label: 'Part number', width: 170, renderCell: part => renderIdentifier(part.partNumber) },
    ],
    getNote: part => part.notes,
  });
}

function getEventNote({ partsUsed, notes }: ServiceEvent): string | null {
  return [partsUsed && `Parts used: ${partsUsed}`, notes].filter(Boolean).join('\n') || null;
}

function renderHistory({ appliance: { currency }, events }: ApplianceRecord) {
  if (events.length === 0) {
    return renderTextSection('Service history', 'No repairs or maintenance recorded.');
  }
  const hasCosts = events.some(event => event.costMinor !== null);
  const totalMinor = sumCosts(events);
  const costColumn: TableColumn<ServiceEvent> = {
    label: 'Cost',
    width: 90,
    isAmount: true,
    renderCell: event => formatOptionalAmount(event.costMinor, currency),
  };

  return renderTable({
    title: 'Service history',
    caption: `${formatCount(events.length, 'event')}, newest first`,
    items: events,
    columns: [
      {
        label: 'Work done',
        renderCell: event => html`<b>${event.title}</b>${renderSecondaryText(event.technician)}`,
      },
      { label: 'Date', width: 70, renderCell: event => formatCalendarDate(event.date) },
      { label: 'Type', width: 70, renderCell: event => EVENT_TYPE_LABELS[event.type] },
      ...(hasCosts ? [costColumn] : []),
    ],
    getNote: getEventNote,
    total: { label: 'Total spent', amounts: hasCosts ? [formatAmount(totalMinor, currency)] : [] },
  });
}

function renderAttachments(attachments: Attachment[]) {
  return renderTable({
    title: 'Documents on file',
    caption: 'Kept by the owner',
    items: attachments,
    columns: [
      { label: 'Name', renderCell: ({ displayName }) => html`<b>${displayName}</b>` },
      { label: 'Type', width: 70, renderCell: ({ kind }) => ATTACHMENT_KIND_LABELS[kind] },
      {
        label: 'Format',
        width: 170,
        renderCell: ({ mimeType }) => getFileExtension(mimeType).toUpperCase(),
      },
    ],
  });
}

/** Renders all of `record`. The caller removes the values that the user excluded. */
export function renderApplianceDocument(
  record: ApplianceRecord,
  { imageAppendix, ...settings }: ApplianceDocumentOptions,
): string {
  const { appliance } = record;

  return renderDocument(
    {
      documentType: 'Appliance record',
      title: appliance.name,
      subtitle: joinDetails([appliance.brand, appliance.room]),
      body: [
        renderApplianceCards(appliance, settings.today),
        appliance.notes && renderTextSection('Notes', renderMultilineText(appliance.notes)),
        renderParts(record.parts),
        renderHistory(record),
        renderAttachments(record.attachments),
        imageAppendix && renderOmittedImages(imageAppendix),
      ],
      appendix: imageAppendix && renderEmbeddedImages(imageAppendix),
    },
    settings,
  );
}
