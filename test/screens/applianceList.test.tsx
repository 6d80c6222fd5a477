import { screen } from '@testing-library/react-native';
import { chooseMenuAction, openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { flushUpdates, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

afterEach(() => jest.useRealTimers());

test('a card shows the name, brand, model, room and warranty', async () => {
  await renderWithAppliances([
    { brand: 'LG', model: 'LRF', room: 'Kitchen', warrantyExpiry: '2027-02-19' },
  ]);

  expect(await screen.findByRole('button', { name: /^Fridge,/ })).toHaveTextContent(
    /Fridge.*LG · LRF.*Kitchen.*Expires in 40 days/,
  );
});

test('a room chip shows only that room, in any spelling', async () => {
  await renderWithAppliances([
    { name: 'Fridge', room: 'Kitchen' },
    { name: 'Oven', room: 'kitchen' },
    { name: 'Washer', room: 'Laundry' },
  ]);

  await pressByRole('radio', 'Kitchen');

  expect(screen.getAllByRole('button', { name: /Warranty: / })).toHaveLength(2);
});

test('the free count is hidden when unlocked', async () => {
  await renderWithAppliances([{ room: 'Kitchen' }], { isUnlocked: true });

  expect(await screen.findByText('1 in 1 room')).toBeVisible();
  expect(screen.queryByText(/of 2 free/)).toBeNull();
});

test('an edit shows in the list on returning to it', async () => {
  await renderWithAppliances([{ name: 'Fridge' }]);
  await openAppliance('Fridge');
  await chooseMenuAction('Edit');
  await typeInto('Name', 'Garage fridge');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByText('Garage fridge')).toBeVisible();
});

test('badges follow the new day when the app stays open past midnight', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { adapters } = await renderWithAppliances([{ warrantyExpiry: '2027-01-10' }], {
    today: '2027-01-10',
    time: '23:59',
  });
  await screen.findByText('Expires today');

  adapters.clock.setDateTime('2027-01-11', '00:00');
  await flushUpdates(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Expired')).toBeVisible();
});

test('a search without results shows "No matches"', async () => {
  await renderWithAppliances([{ name: 'Fridge' }]);
  await pressButton('Search');

  await typeInto('Search appliances', 'toaster');

  expect(await screen.findByText('No matches')).toBeVisible();
});
