import { screen, waitFor } from '@testing-library/react-native';
import { renderWithAppliances } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, pressButton } from '../helpers/screenActions';

const BUY_LABEL = 'Buy for $7.99';

async function openUnlockSheet(billingState = {}) {
  const { adapters } = await renderWithAppliances([{ name: 'Fridge' }, { name: 'Oven' }]);
  Object.assign(adapters.billing.state, billingState);
  await pressButton('Add appliance');
  return adapters.billing;
}

test('the price is the store’s string', async () => {
  await openUnlockSheet({ price: '8,99 €' });

  expect(await screen.findByRole('button', { name: 'Buy for 8,99 €' })).toBeVisible();
});

test('a purchase from "+" continues to the editor', async () => {
  await openUnlockSheet();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('New appliance')).toBeVisible();
});

test('a purchase from the free count shows the success state', async () => {
  await renderApp();
  await pressButton('0 of 2 free');

  await pressButton(BUY_LABEL);

  expect(await screen.findByText('Nameplate is unlocked')).toBeVisible();
});

test('Buy is disabled while a purchase is in progress', async () => {
  const billing = await openUnlockSheet();
  billing.setNextAnswer(new Promise(() => {}));

  await pressButton(BUY_LABEL);

  expect(screen.getByRole('button', { name: 'Purchasing…' })).toBeDisabled();
});

test.each([
  [BUY_LABEL, 'cancelled', 'Purchase not completed'],
  [BUY_LABEL, 'failed', 'Purchase not completed'],
  [BUY_LABEL, 'unavailable', 'Store unavailable, try again'],
  [BUY_LABEL, 'pending', 'Waiting for approval'],
  ['Restore purchase', 'notOwned', 'No earlier purchase found'],
  ['Restore purchase', 'unavailable', 'Store unavailable, try again'],
])('"%s" answered with %s shows "%s"', async (label, status, message) => {
  const billing = await openUnlockSheet();
  billing.setNextAnswer(status);

  await pressButton(label);

  expect(await screen.findByText(message)).toBeVisible();
});

test('a pending purchase unlocks when its approval arrives', async () => {
  const billing = await openUnlockSheet();
  billing.setNextAnswer('pending');
  await pressButton(BUY_LABEL);

  await flushUpdates(() => billing.emitStatus('owned'));

  expect(await screen.findByText('New appliance')).toBeVisible();
});

test('Restore purchase is offered when the price lookup fails', async () => {
  await openUnlockSheet({ isAvailable: false });
  await screen.findByText('Store unavailable, try again');

  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
});

test('"Try again" shows the price once the store is available', async () => {
  const billing = await openUnlockSheet({ isAvailable: false });
  await screen.findByText('Store unavailable, try again');
  billing.state.isAvailable = true;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeVisible();
});

test('a purchase that completed while the app was closed unlocks at launch', async () => {
  const testServices = await createTestServices();
  await testServices.createAppliance();
  testServices.adapters.billing.state.isOwned = true;

  await renderApp(testServices);

  expect(await screen.findByText('1 appliance')).toBeVisible();
});

test('a purchase that completed while the app was suspended unlocks on return', async () => {
  const { adapters } = await renderWithAppliances([{}]);
  adapters.billing.state.isOwned = true;

  await flushUpdates(() => adapters.device.emitForeground());

  expect(screen.getByText('1 appliance')).toBeVisible();
});

test('a revocation keeps every appliance visible', async () => {
  const { adapters } = await renderWithAppliances([{}, {}, {}], { isUnlocked: true });

  await flushUpdates(() => adapters.billing.emitStatus('revoked'));

  await waitFor(() => expect(screen.getByText('3 of 2 free')).toBeVisible());
  expect(screen.getAllByText('Fridge')).toHaveLength(3);
});

test('a purchase that arrives after a timeout removes the failure message', async () => {
  const { adapters } = await renderApp();
  await pressButton('0 of 2 free');
  adapters.billing.setNextAnswer('unavailable');
  await pressButton(BUY_LABEL);

  await flushUpdates(() => adapters.billing.emitStatus('owned'));

  expect(screen.queryByText('Store unavailable, try again')).toBeNull();
});
