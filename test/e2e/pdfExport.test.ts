import { pressButton, pressTab } from '../../dev/browser/pageActions';
import { buildAppliance, buildEvent } from '../../dev/datasets/records';
import { ADVICE_DISCLAIMER } from '../../src/constants/messages';
import { renderApplianceDocument } from '../../src/domain/export/pdf/applianceDocument';
import { getPageFormat } from '../../src/domain/export/pdf/pageFormat';
import { downloadFile, readPdfPages } from './downloads';
import { openApp } from './openApp';

async function printAppliance({ fields = {}, events = [], region = 'US' }) {
  const html = renderApplianceDocument(
    { appliance: buildAppliance(fields), parts: [], events, attachments: [] },
    { today: '2027-01-10', pageFormat: getPageFormat(region), imageAppendix: null },
  );
  const response = await fetch(new URL('/print-pdf', process.env.PREVIEW_URL), {
    method: 'PUT',
    body: html,
  });
  return readPdfPages(Buffer.from(await response.arrayBuffer()));
}

async function downloadPdfPages(page) {
  return readPdfPages((await downloadFile(page, 'Share PDF')).bytes);
}

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
])(
  'a sparse appliance in region %s is one page of %i × %i points',
  async (region, width, height) => {
    expect(await printAppliance({ region })).toEqual([
      {
        width: expect.closeTo(width, 0),
        height: expect.closeTo(height, 0),
        text: expect.stringContaining(ADVICE_DISCLAIMER),
      },
    ]);
  },
);

test('markup in a value is printed as text', async () => {
  const notes = '<b>Tom &amp; "Ann"</b>';

  const [page] = await printAppliance({ fields: { notes } });

  expect(page.text).toContain(notes);
});

describe('a history of 200 events', () => {
  const events = Array.from({ length: 200 }, (_, index) =>
    buildEvent({
      title: `Start ${index}.`,
      notes: `${'Checked.\n'.repeat(index % 5)}End ${index}.`,
      costMinor: 1000,
    }),
  );
  let pageTexts;

  beforeAll(async () => {
    pageTexts = (await printAppliance({ events })).map(page => page.text);
  });

  test('has no row that is split across pages', () => {
    const intactRows = events.filter((_, index) =>
      pageTexts.some(text => text.includes(`Start ${index}.`) && text.includes(`End ${index}.`)),
    );

    expect(intactRows).toHaveLength(200);
  });

  test('repeats the column labels on each page that has rows', () => {
    const rowPageTexts = pageTexts.filter(text => text.includes('Start '));

    expect(rowPageTexts.length).toBeGreaterThan(1);
    expect(rowPageTexts.filter(text => !text.includes('Work done'))).toEqual([]);
  });

  test('has its total on the page of the last row', () => {
    expect(pageTexts.find(text => text.includes('End 199.'))).toContain('Total spent $2,000.00');
  });
});

test('the PDF that the app shares has an appendix with the decoded images', async () => {
  const { page } = await openApp({ parameters: { dataset: 'sample' } });
  await pressButton(page, /^Fridge/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Export PDF');
  await page.getByRole('switch', { name: 'Include images' }).click();

  const text = (await downloadPdfPages(page)).map(pdfPage => pdfPage.text).join(' ');

  expect(text).toMatch(/XR-4471.*Appendix: images.*Store receipt.*Front.*Rating label/);
  expect(text).not.toContain('damaged');
});

test('the inventory that the app shares lists the appliances under their room', async () => {
  const { page } = await openApp({ parameters: { dataset: 'sample' } });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Home inventory PDF');

  const [firstPage] = await downloadPdfPages(page);

  expect(firstPage.text).toMatch(/Kitchen.*Dishwasher.*Fridge.*XR-4471.*Wall oven.*Subtotal/);
});
