import { fireEvent, screen } from '@testing-library/react-native';
import { chooseDocument, openFridgeTab } from '../helpers/attachmentActions';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import {
  answerConfirmation,
  pickDate,
  pressButton,
  pressByRole,
  typeInto,
} from '../helpers/screenActions';

const applianceId = 'fridge';

async function createFridgeServices(currency = 'USD') {
  const testServices = await createTestServices();
  await testServices.createAppliance({ id: applianceId, name: 'Fridge', currency });
  return testServices;
}

async function openEditor(testServices: TestServices, buttonName: string | RegExp = 'Log service') {
  await renderApp(testServices);
  await openFridgeTab('Timeline');
  await pressButton(buttonName);
  return testServices;
}

async function attachInvoice({ adapters }: TestServices) {
  await pressButton('Attach a file');
  await chooseDocument(adapters, 'Invoice.pdf');
  await pressButton('Attach');
}

test('every field is saved', async () => {
  const { readHousehold } = await openEditor(await createFridgeServices());

  await pressByRole('radio', 'Repair');
  await typeInto('What was done', 'Pump replaced');
  await pickDate('Date', '2026-11-03');
  await typeInto('Cost', '245.50');
  await typeInto('Parts used', 'Pump');
  await typeInto('Technician', 'Northside Repair');
  await typeInto('Notes', 'Case 4471');
  await pressButton('Save');

  expect((await readHousehold()).events).toMatchObject([
    {
      type: 'repair',
      title: 'Pump replaced',
      date: '2026-11-03',
      costMinor: 24550,
      partsUsed: 'Pump',
      technician: 'Northside Repair',
      notes: 'Case 4471',
    },
  ]);
});

test('the cost is read in the currency of the appliance', async () => {
  await openEditor(await createFridgeServices('JPY'));

  await typeInto('What was done', 'Pump replaced');
  await typeInto('Cost', '4900');
  await pressButton('Save');

  expect(screen.getByText('¥4,900 to date')).toBeOnTheScreen();
});

test('a blank title shows an error', async () => {
  await openEditor(await createFridgeServices());

  await pressButton('Save');

  expect(screen.getByText('Enter what was done')).toBeOnTheScreen();
});

test.each(['-5', '10000000.01', 'free'])('the cost "%s" is not saved', async costText => {
  const { readHousehold } = await openEditor(await createFridgeServices());

  await typeInto('What was done', 'Pump replaced');
  await typeInto('Cost', costText);
  await pressButton('Save');

  expect((await readHousehold()).events).toEqual([]);
});

test('suggested parts are appended to the parts used', async () => {
  const testServices = await createFridgeServices();
  await testServices.createPart({ applianceId, label: 'Water filter', partNumber: 'LT1000P' });
  await testServices.createPart({ applianceId, label: 'Air filter', partNumber: 'LT120F' });
  await openEditor(testServices);

  await pressButton('Water filter (LT1000P)');
  await pressButton('Air filter (LT120F)');

  expect(screen.getByLabelText('Parts used')).toHaveDisplayValue(
    'Water filter (LT1000P), Air filter (LT120F)',
  );
});

test('an earlier technician is suggested', async () => {
  const testServices = await createFridgeServices();
  await testServices.createEvent({ applianceId, technician: 'Northside Repair' });
  await openEditor(testServices);

  fireEvent(screen.getByLabelText('Technician'), 'focus');
  await pressButton('Northside Repair');

  expect(screen.getByLabelText('Technician')).toHaveDisplayValue('Northside Repair');
});

test('a failed save keeps the picked file for the next attempt', async () => {
  const testServices = await openEditor(await createFridgeServices());
  await typeInto('What was done', 'Pump replaced');
  await attachInvoice(testServices);
  testServices.faults.failAt('sqlite.executeBatch');
  await pressButton('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Open Invoice.pdf' })).toBeOnTheScreen();
});

test('cancelling a new event leaves no file', async () => {
  const testServices = await openEditor(await createFridgeServices());
  const { disk } = testServices.adapters;
  await attachInvoice(testServices);

  await pressButton('Cancel');
  await answerConfirmation(testServices.adapters, 'Discard');

  expect([...disk.listFiles('/cache'), ...disk.listFiles('/documents/data/attachments')]).toEqual(
    [],
  );
});

test('a removed file is not saved', async () => {
  const testServices = await openEditor(await createFridgeServices());
  await typeInto('What was done', 'Pump replaced');
  await attachInvoice(testServices);

  await pressButton('Remove Invoice.pdf');
  await pressButton('Save');

  expect((await testServices.readHousehold()).attachments).toEqual([]);
});

test('removing a picked file deletes its temporary copy', async () => {
  const testServices = await openEditor(await createFridgeServices());
  await attachInvoice(testServices);

  await pressButton('Remove Invoice.pdf');

  expect(testServices.adapters.disk.listFiles('/cache')).toEqual([]);
});

test('an event is deleted after a confirmation', async () => {
  const testServices = await createFridgeServices();
  await testServices.createEvent({ applianceId, title: 'Coils cleaned' });
  await openEditor(testServices, /Coils cleaned/);

  await pressButton('Delete event');
  await answerConfirmation(testServices.adapters, 'Delete');

  expect(await screen.findByText('No service yet')).toBeOnTheScreen();
});
