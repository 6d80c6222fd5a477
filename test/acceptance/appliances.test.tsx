import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, pressButton, typeInto } from '../helpers/screenActions';

const TWO_APPLIANCES = [{ name: 'Fridge' }, { name: 'Oven' }];

test('check 1: a fresh install shows the empty state and "0 of 2 free"', async () => {
  await renderApp();

  expect(await screen.findByText('Add your first appliance')).toBeVisible();
  expect(screen.getByText('0 of 2 free')).toBeVisible();
});

test('check 2: at the free limit, "+" opens the Unlock sheet and no editor', async () => {
  await renderWithAppliances(TWO_APPLIANCES);

  await pressButton('Add appliance');

  expect(await screen.findByRole('button', { name: 'Buy for $7.99' })).toBeVisible();
  expect(screen.queryByText('New appliance')).toBeNull();
});

test('check 3: after deleting one of two appliances, "+" opens the editor', async () => {
  const { adapters } = await renderWithAppliances(TWO_APPLIANCES);
  await openAppliance('Oven');
  await chooseMenuAction('Delete');
  await answerConfirmation(adapters, 'Delete');

  await pressButton('Add appliance');

  expect(await screen.findByText('New appliance')).toBeVisible();
});

test('check 4: saving a blank name shows an inline error and saves nothing', async () => {
  const { readHousehold } = await renderApp();
  await pressButton('Add appliance');

  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect((await readHousehold()).appliances).toEqual([]);
});

test('check 5: searching "4471" shows "Serial: XR-4471", which opens the Info tab', async () => {
  await renderWithAppliances([{ name: 'Fridge', serial: 'XR-4471' }]);
  await pressButton('Search');
  await typeInto('Search appliances', '4471');

  await pressButton('Serial: XR-4471');

  expect(await screen.findByRole('tab', { name: 'Info' })).toBeSelected();
  expect(screen.getByText('XR-4471')).toBeVisible();
});
