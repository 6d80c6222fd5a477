import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { openHomeTab, pressButton } from '../helpers/screenActions';

test('check 9: the CSV of 2 appliances has a header and 2 rows, and quotes a name with a comma', async () => {
  const testServices = await createTestServices();
  await testServices.createAppliance({ name: 'Fridge, kitchen' });
  await testServices.createAppliance({ name: 'Washer' });
  const { adapters } = await renderApp(testServices);

  await openHomeTab('Settings');
  await pressButton('Export CSV');

  const [file] = adapters.shareSheet.sharedFiles;
  expect(file).toMatchObject({ name: 'Appliances 2027-01-10.csv', mimeType: 'text/csv' });
  expect(new TextDecoder().decode(file.bytes).trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^Name,Category,/),
    expect.stringMatching(/^"Fridge, kitchen",/),
    expect.stringMatching(/^Washer,/),
  ]);
});
