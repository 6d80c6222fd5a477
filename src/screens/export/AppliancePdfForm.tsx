import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import type { ApplianceRecord } from '../../domain/export/applianceRecord';
import { listImages, selectAppendixImages } from '../../domain/export/pdf/imageAppendix';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { useServices } from '../../hooks/appContext';
import { DocumentCard } from './DocumentCard';
import { SharePdfButton } from './SharePdfButton';

function describeContents({ parts, events, attachments }: ApplianceRecord): string {
  return joinDetails([
    'Details',
    parts.length > 0 && formatCount(parts.length, 'part'),
    events.length > 0 && formatCount(events.length, 'event'),
    attachments.length > 0 && 'file list',
  ]);
}

export function AppliancePdfForm({ record }: { record: ApplianceRecord }) {
  const { appliance, attachments } = record;
  const { exportService } = useServices();
  const [includesPrices, setIncludesPrices] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(true);
  const [includesImages, setIncludesImages] = useState(false);
  const imageCount = listImages(attachments).length;
  const omittedCount = selectAppendixImages(attachments, includesPrices).omittedImages.length;

  function changeIncludesPrices(value: boolean) {
    setIncludesPrices(value);
    // A note can state an amount without a currency, which `maskAmounts` does not detect.
    if (!value) {
      setIncludesNotes(false);
    }
  }

  function createPdf() {
    const options = { includesPrices, includesNotes, includesImages };
    return exportService.createAppliancePdf(appliance.id, options);
  }

  return (
    <>
      <DocumentCard title={appliance.name} description={describeContents(record)} />
      <SwitchRow
        label="Include prices"
        description="Price and service costs"
        value={includesPrices}
        onChange={changeIncludesPrices}
      />
      <SwitchRow
        label="Include notes"
        description={includesPrices ? 'As you typed them' : 'They may mention what you paid'}
        value={includesNotes}
        onChange={setIncludesNotes}
      />
      {imageCount > 0 && (
        <SwitchRow
          label="Include images"
          description={`${formatCount(imageCount, 'image')}, in an appendix`}
          value={includesImages}
          onChange={setIncludesImages}
        />
      )}
      {includesImages && omittedCount > 0 && (
        <Notice
          tone="neutral"
          message={`${formatCount(omittedCount, 'image')} will be left out. The PDF says which and why.`}
        />
      )}
      <SharePdfButton createPdf={createPdf} />
    </>
  );
}
