import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, pressButton } from '../helpers/screenActions';

async function openFridge(fields = {}) {
  const testServices = await renderWithAppliances([{ name: 'Fridge', ...fields }]);
  await openAppliance('Fridge');
  return testServices;
}

test.each([
  ['Copy model', 'LRF'],
  ['Copy serial', 'XR-4471'],
])('"%s" copies %s', async (label, expected) => {
  const { adapters } = await openFridge({ model: 'LRF', serial: 'XR-4471' });

  await pressButton(label);

  expect(adapters.clipboard.copiedTexts).toEqual([expected]);
});

test('a price of zero is shown', async () => {
  await openFridge({ priceMinor: 0 });

  expect(await screen.findByText('$0.00')).toBeVisible();
});

test('empty fields are left out', async () => {
  await openFridge({ retailer: 'Home Depot' });
  await screen.findByText('Retailer');

  expect(screen.queryByText(/^(Purchased|Price|Installed|Warranty)$/)).toBeNull();
});

test('cancelling the delete confirmation keeps the appliance', async () => {
  const { adapters, readHousehold } = await openFridge();
  await chooseMenuAction('Delete');

  await answerConfirmation(adapters, 'Cancel');

  expect((await readHousehold()).appliances).toHaveLength(1);
});

test('a failed delete shows a message', async () => {
  const { adapters, faults } = await openFridge();
  await chooseMenuAction('Delete');
  faults.failAt('sqlite.executeBatch');

  await answerConfirmation(adapters, 'Delete');

  expect(await screen.findByText(/^Couldn’t delete it/)).toBeOnTheScreen();
});

describe('Duplicate', () => {
  test('the editor opens filled in except for the serial', async () => {
    await openFridge({ model: 'LRF', serial: 'XR-4471' });

    await chooseMenuAction('Duplicate');

    expect(await screen.findByLabelText('Model')).toHaveDisplayValue('LRF');
    expect(screen.getByLabelText('Serial')).toHaveDisplayValue('');
  });

  test('saving copies the parts to the new appliance', async () => {
    const testServices = await createTestServices();
    await testServices.createPart({ partNumber: 'LT1000P' });
    await renderApp(testServices);
    await openAppliance('Fridge');
    await chooseMenuAction('Duplicate');

    await pressButton('Save');

    const { appliances, parts } = await testServices.readHousehold();
    expect(parts).toMatchObject([
      { applianceId: appliances[0].id, partNumber: 'LT1000P' },
      { applianceId: appliances[1].id, partNumber: 'LT1000P' },
    ]);
  });

  test('at the free limit it opens the Unlock sheet', async () => {
    await renderWithAppliances([{ name: 'Fridge' }, { name: 'Oven' }]);
    await openAppliance('Fridge');

    await chooseMenuAction('Duplicate');

    expect(await screen.findByText('Room for the whole home')).toBeVisible();
  });
});
