import { screen } from '@testing-library/react-native';
import { chooseMenuAction } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, openHomeTab, pressButton, pressByRole } from '../helpers/screenActions';
import { suspendNextCall } from '../helpers/suspension';

async function renderWithFridge(attachments = []) {
  const testServices = await createTestServices();
  const fridge = await testServices.createAppliance({
    priceMinor: 184900,
    retailer: 'Costco',
    notes: 'Haggled down to 1700',
  });
  for (const fields of attachments) {
    await testServices.createAttachment({ applianceId: fridge.id, kind: 'photo', ...fields });
  }
  return renderApp(testServices);
}

async function openMenuItem(menuItem) {
  await pressButton(/^Fridge/);
  await chooseMenuAction(menuItem);
}

async function openSettingsRow(name) {
  await openHomeTab('Settings');
  await pressButton(name);
}

describe('Share summary', () => {
  async function openSummary() {
    const testServices = await renderWithFridge();
    await pressButton(/^Fridge/);
    await pressButton('Share summary');
    return testServices;
  }

  test('the preview follows the price switch', async () => {
    await openSummary();
    expect(screen.getByText('Fridge\nPrice: $1,849.00\nRetailer: Costco')).toBeOnTheScreen();

    await pressByRole('switch', 'Include prices');

    expect(screen.getByText('Fridge\nRetailer: Costco')).toBeOnTheScreen();
  });

  test('the shared text follows the retailer switch', async () => {
    const { adapters } = await openSummary();

    await pressByRole('switch', 'Include retailer');
    await pressButton('Share');

    expect(adapters.shareSheet.sharedTexts).toEqual(['Fridge\nPrice: $1,849.00']);
  });

  test('a failed share shows a message', async () => {
    const { faults } = await openSummary();
    faults.failAt('shareSheet.shareText');

    await pressButton('Share');

    expect(screen.getByText('Couldn’t share the summary. Try again.')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  test('the PDF reaches the share sheet', async () => {
    const { adapters } = await renderWithFridge();
    await openMenuItem('Export PDF');

    await pressButton('Share PDF');

    expect(adapters.shareSheet.sharedFiles).toMatchObject([
      { name: 'Fridge 2027-01-10.pdf', mimeType: 'application/pdf' },
    ]);
  });

  test('the price switch removes the price', async () => {
    const { adapters } = await renderWithFridge();
    await openMenuItem('Export PDF');

    await pressByRole('switch', 'Include prices');
    await pressButton('Share PDF');

    expect(adapters.pdfPrinter.requests[0].html).not.toContain('1,849');
  });

  test('switching prices off also removes the notes', async () => {
    const { adapters } = await renderWithFridge();
    await openMenuItem('Export PDF');

    await pressByRole('switch', 'Include prices');
    await pressButton('Share PDF');

    expect(adapters.pdfPrinter.requests[0].html).not.toContain('Haggled');
  });

  test('notes can be switched on again while prices are off', async () => {
    const { adapters } = await renderWithFridge();
    await openMenuItem('Export PDF');
    await pressByRole('switch', 'Include prices');

    await pressByRole('switch', 'Include notes');
    await pressButton('Share PDF');

    expect(adapters.pdfPrinter.requests[0].html).toContain('Haggled');
  });

  test('the image switch adds the appendix', async () => {
    const { adapters } = await renderWithFridge([{ mimeType: 'image/png' }]);
    await openMenuItem('Export PDF');

    await pressByRole('switch', 'Include images');
    await pressButton('Share PDF');

    expect(adapters.pdfPrinter.requests[0].html).toContain('data:image/png;base64,');
  });

  test('an appliance without images has no image switch', async () => {
    await renderWithFridge([{ mimeType: 'application/pdf' }]);

    await openMenuItem('Export PDF');

    expect(screen.queryByRole('switch', { name: 'Include images' })).toBeNull();
  });

  test('an image that cannot be embedded is announced before the export', async () => {
    await renderWithFridge([{ mimeType: 'image/heic' }]);
    await openMenuItem('Export PDF');

    await pressByRole('switch', 'Include images');

    expect(screen.getByText(/^1 image will be left out/)).toBeOnTheScreen();
  });

  test('the button shows progress and is disabled while printing', async () => {
    const { adapters } = await renderWithFridge();
    suspendNextCall(adapters.pdfPrinter, 'printToFile');
    await openMenuItem('Export PDF');

    await pressButton('Share PDF');

    expect(screen.getByRole('button', { name: 'Creating PDF…' })).toBeDisabled();
  });

  test('closing the sheet while printing does not open the share sheet', async () => {
    const { adapters } = await renderWithFridge();
    const resumePrint = suspendNextCall(adapters.pdfPrinter, 'printToFile');
    await openMenuItem('Export PDF');
    await pressButton('Share PDF');

    await pressButton('Close');
    await flushUpdates(resumePrint);

    expect(adapters.pdfPrinter.requests).toHaveLength(1);
    expect(adapters.shareSheet.sharedFiles).toEqual([]);
  });

  test('a failed print shows a message and can be retried', async () => {
    const { adapters, faults } = await renderWithFridge();
    await openMenuItem('Export PDF');
    faults.failAt('pdfPrinter.printToFile');

    await pressButton('Share PDF');
    expect(screen.getByText('Couldn’t create the PDF. Try again.')).toBeOnTheScreen();
    await pressButton('Share PDF');

    expect(adapters.shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe('Home inventory PDF', () => {
  test('the price switch removes the prices', async () => {
    const { adapters } = await renderWithFridge();
    await openSettingsRow('Home inventory PDF');

    await pressByRole('switch', 'Include prices');
    await pressButton('Share PDF');

    expect(adapters.shareSheet.sharedFiles[0].name).toBe('Home inventory 2027-01-10.pdf');
    expect(adapters.pdfPrinter.requests[0].html).not.toContain('1,849');
  });

  test('without appliances, the sheet leads to the editor', async () => {
    await renderApp();
    await openSettingsRow('Home inventory PDF');
    expect(screen.getByText('Nothing to list yet')).toBeOnTheScreen();

    await pressButton('Add appliance');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('Export CSV', () => {
  test('without appliances, a message replaces the file', async () => {
    const { adapters } = await renderApp();

    await openSettingsRow(/^Export CSV/);

    expect(screen.getByText('Nothing to export yet. Add an appliance first.')).toBeOnTheScreen();
    expect(adapters.shareSheet.sharedFiles).toEqual([]);
  });

  test('a full disk is reported', async () => {
    const { adapters } = await renderWithFridge();
    adapters.disk.setFreeBytes(0);

    await openSettingsRow('Export CSV');

    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
  });
});
