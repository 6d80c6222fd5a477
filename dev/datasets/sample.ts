import { millisecondsInDay } from 'date-fns/constants';
import type { Appliance } from '../../src/domain/records/appliance';
import { buildDataset, type AttachmentSource, type Dataset } from './dataset';
import { drawFridgePhoto, drawRatingLabel, drawReceipt } from './images';
import { createPdfDocument, type PdfPage } from './pdfDocument';
import { createSampleRecords } from './sampleRecords';

const MANUAL_PAGES: PdfPage[] = [
  {
    title: 'Safety',
    lines: [
      'Plug the appliance into a grounded outlet.',
      'Unplug it before cleaning or repair.',
      'Keep the ventilation openings clear.',
    ],
  },
  {
    title: 'Care and cleaning',
    lines: [
      'Wipe the surfaces with a soft, damp cloth.',
      'Check the door seal once a month.',
      'Replace the filter every six months.',
    ],
  },
  {
    title: 'Troubleshooting',
    lines: [
      'No power: check the plug and the circuit breaker.',
      'Unusual noise: check that the appliance is level.',
      'Have the model and serial number ready when you call.',
    ],
  },
];

const INSTALLATION_PAGES: PdfPage[] = [
  {
    title: 'Installation guide',
    lines: [
      '1. Remove all packaging and tape.',
      '2. Leave two inches of space at the back.',
      '3. Turn the front feet until it is level.',
    ],
  },
  {
    title: 'Water connection',
    lines: [
      '1. Close the supply valve.',
      '2. Connect the hose and tighten it by hand.',
      '3. Open the valve and check for leaks.',
    ],
  },
];

const INVOICE_PAGE: PdfPage = {
  title: 'Northside Repair',
  lines: [
    'Invoice for case 4471',
    '',
    'Ice maker AEQ73110210: $145.00',
    'Labor, one hour: $100.00',
    '',
    'Total paid: $245.00',
  ],
};

function createCommonAttachments(appliance: Appliance): AttachmentSource[] {
  const { id: applianceId, name, brand, model } = appliance;
  const coverPage = {
    title: `${brand} ${name}`,
    lines: [
      "Owner's manual",
      `Model ${model}`,
      '',
      'Read this manual before use, and keep it for reference.',
    ],
  };
  return [
    {
      applianceId,
      kind: 'receipt',
      displayName: 'Store receipt',
      mimeType: 'image/jpeg',
      bytes: drawReceipt(appliance),
    },
    {
      applianceId,
      kind: 'manual',
      displayName: 'Owner’s manual',
      bytes: createPdfDocument([coverPage, ...MANUAL_PAGES]),
    },
  ];
}

function createFridgeAttachments(fridge: Appliance): AttachmentSource[] {
  const applianceId = fridge.id;
  const photoFields = { applianceId, kind: 'photo', mimeType: 'image/jpeg' } as const;
  return [
    {
      applianceId,
      kind: 'manual',
      displayName: 'Installation guide',
      bytes: createPdfDocument(INSTALLATION_PAGES),
    },
    {
      applianceId,
      eventId: 'ice-maker',
      kind: 'receipt',
      displayName: 'Invoice.pdf',
      bytes: createPdfDocument([INVOICE_PAGE]),
    },
    { ...photoFields, displayName: 'Front', bytes: drawFridgePhoto() },
    { ...photoFields, displayName: 'Rating label', bytes: drawRatingLabel(fridge) },
  ];
}

/** A household of nine appliances. It draws its images, so it runs only in the browser. */
export function createSampleDataset(today: string): Dataset {
  const records = createSampleRecords(today);
  const findAppliances = (...ids: string[]) =>
    records.appliances.filter(({ id }) => ids.includes(id));
  const sources = [
    ...findAppliances('dishwasher', 'fridge', 'washer').flatMap(createCommonAttachments),
    ...findAppliances('fridge').flatMap(createFridgeAttachments),
  ];
  return buildDataset(
    records,
    sources.map((source, index) => ({
      ...source,
      addedAt: new Date(
        Date.parse(today) - (sources.length - index) * millisecondsInDay,
      ).toISOString(),
    })),
  );
}
