import { BYTES_PER_MEGABYTE } from '../../../src/constants/limits';
import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../../src/constants/messages';
import { createTestServices } from '../../helpers/createTestServices';
import { JPEG_BYTES } from '../../helpers/fileBytes';
import { extractText } from './extractText';

const PHOTO_FIELDS = { kind: 'photo', mimeType: 'image/jpeg' };

async function setUpAppliance(applianceFields = {}, testOptions = {}) {
  const services = await createTestServices(testOptions);
  const { id: applianceId } = await services.createAppliance(applianceFields);

  async function printPdf(options = {}) {
    const file = await services.exportService.createAppliancePdf(applianceId, {
      includesPrices: true,
      includesNotes: true,
      includesImages: true,
      ...options,
    });
    const { html, page } = services.adapters.pdfPrinter.requests.at(-1);
    return { file, html, page, text: extractText(html) };
  }

  const createPhoto = (fields, bytes?) =>
    services.createAttachment({ applianceId, ...PHOTO_FIELDS, ...fields }, bytes);

  return { ...services, applianceId, printPdf, createPhoto };
}

test('the PDF has the identifiers, warranty, parts, documents and both disclaimers', async () => {
  const { applianceId, createPart, createAttachment, printPdf } = await setUpAppliance({
    model: 'LRF28',
    serial: 'XR-4471',
    warrantyExpiry: '2027-02-19',
  });
  await createPart({ applianceId });
  await createAttachment({ applianceId, kind: 'manual', displayName: 'Guide' });

  const { text } = await printPdf();

  expect(text).toContain('Model LRF28 Serial XR-4471');
  expect(text).toContain('Warranty Expires in 40 days Ends Feb 19, 2027');
  expect(text).toContain('Water filter Filter WF-100');
  expect(text).toContain('Guide Manual PDF');
  expect(text).toContain(`${INDEPENDENCE_DISCLAIMER} ${ADVICE_DISCLAIMER}`);
});

test('the history total is in the currency of the appliance', async () => {
  const { applianceId, createEvent, printPdf } = await setUpAppliance({ currency: 'JPY' });
  for (const costMinor of [1200, null, 800]) {
    await createEvent({ applianceId, costMinor });
  }

  expect((await printPdf()).text).toContain('Total spent ¥2,000');
});

test('without prices, no amount, cost column or total appears', async () => {
  const { applianceId, createEvent, printPdf } = await setUpAppliance({ priceMinor: 184900 });
  await createEvent({ applianceId, costMinor: 24500 });

  expect((await printPdf({ includesPrices: false })).text).not.toMatch(/\$|Price|Cost|Total/);
});

test('without prices, an amount typed in any text field is masked', async () => {
  const fillFields = names => Object.fromEntries(names.map(name => [name, 'Was $245']));
  const { applianceId, createPart, createEvent, createPhoto, printPdf } = await setUpAppliance(
    fillFields(['name', 'brand', 'room', 'retailer', 'notes']),
  );
  await createPart({ applianceId, ...fillFields(['label', 'notes']) });
  await createEvent({ applianceId, ...fillFields(['title', 'partsUsed', 'technician', 'notes']) });
  await createPhoto(fillFields(['displayName']));

  expect((await printPdf({ includesPrices: false })).html).not.toContain('$245');
});

test('without prices, an amount typed in the appliance name is masked in the file name', async () => {
  const { printPdf } = await setUpAppliance({ name: 'Fridge $245' });

  expect((await printPdf({ includesPrices: false })).file.path).not.toContain('$245');
});

test('without notes, those of the appliance, its parts and its events do not appear', async () => {
  const notes = 'Paid in cash';
  const { applianceId, createPart, createEvent, printPdf } = await setUpAppliance({ notes });
  await createPart({ applianceId, notes });
  await createEvent({ applianceId, notes });

  expect((await printPdf({ includesNotes: false })).html).not.toContain(notes);
});

test('markup in any text field is escaped', async () => {
  const fillFields = names => Object.fromEntries(names.map(name => [name, '<u>']));
  const { applianceId, createPart, createEvent, createPhoto, printPdf } = await setUpAppliance(
    fillFields(['name', 'brand', 'model', 'serial', 'room', 'retailer', 'notes']),
  );
  await createPart({ applianceId, ...fillFields(['label', 'partNumber', 'notes']) });
  await createEvent({ applianceId, ...fillFields(['title', 'partsUsed', 'technician', 'notes']) });
  await createPhoto(fillFields(['displayName']));

  expect((await printPdf()).html).not.toContain('<u>');
});

test('the content security policy allows only inline styles and embedded images', async () => {
  const { printPdf } = await setUpAppliance();

  expect((await printPdf()).html).toContain(
    `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`,
  );
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('region %p prints on a page of %i × %i points', async (region, width, height) => {
  const { adapters, printPdf } = await setUpAppliance();
  adapters.device.state.region = region;

  expect((await printPdf()).page).toMatchObject({ width, height });
});

test('the file name is the appliance name without reserved characters, and the date', async () => {
  const { printPdf } = await setUpAppliance({ name: 'A/C #2' });

  expect((await printPdf()).file.path).toMatch(/\/A C 2 2027-01-10\.pdf$/);
});

describe('the image appendix', () => {
  test('embeds an image as a data URI', async () => {
    const { createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({}, JPEG_BYTES);

    expect((await printPdf()).html).toContain(
      `data:image/jpeg;base64,${Buffer.from(JPEG_BYTES).toString('base64')}`,
    );
  });

  test('is absent when includesImages is false', async () => {
    const { createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({});

    expect((await printPdf({ includesImages: false })).html).not.toContain('<img');
  });

  test('lists a HEIC image with the reason', async () => {
    const { createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({ displayName: 'Back', mimeType: 'image/heic' });

    expect((await printPdf()).text).toContain('Back HEIC images can’t be shown');
  });

  test('lists a missing image with the reason', async () => {
    const { adapters, createPhoto, getAttachmentPath, printPdf } = await setUpAppliance();
    adapters.disk.deletePath(getAttachmentPath(await createPhoto({ displayName: 'Back' })));

    expect((await printPdf()).text).toContain('Back The file is missing');
  });

  test('lists an unreadable image with the reason', async () => {
    const { faults, createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({ displayName: 'Back' });
    faults.failAt('fileSystem.readBase64File');

    expect((await printPdf()).text).toContain('Back The file couldn’t be read');
  });

  test('lists the image that exceeds the total size cap, and embeds a later one', async () => {
    const { createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({ displayName: 'First' }, new Uint8Array(BYTES_PER_MEGABYTE));
    await createPhoto({ displayName: 'Second' }, new Uint8Array(10 * BYTES_PER_MEGABYTE));
    await createPhoto({ displayName: 'Third' });

    const { text } = await printPdf();

    expect(text).toContain('Second Over this PDF’s 10 MB limit');
    expect(text).toMatch(/Appendix: images First Photo Third Photo$/);
  });

  test('lists a receipt in place of embedding it when prices are excluded', async () => {
    const { createPhoto, printPdf } = await setUpAppliance();
    await createPhoto({ displayName: 'Till slip', kind: 'receipt' });

    const { html, text } = await printPdf({ includesPrices: false });

    expect(html).not.toContain('<img');
    expect(text).toContain('Till slip Receipts are left out');
  });
});
