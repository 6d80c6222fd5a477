import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { chooseMenuAction, openAppliance, renderWithAppliances } from '../helpers/applianceActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import {
  answerConfirmation,
  flushUpdates,
  pickDate,
  pressButton,
  pressByRole,
  pressField,
  typeInto,
} from '../helpers/screenActions';
import { suspendCommits } from '../helpers/suspension';

async function openNewAppliance(fieldSets = [], options = {}) {
  const testServices = await renderWithAppliances(fieldSets, options);
  await pressButton('Add appliance');
  await typeInto('Name', 'Washer');
  return testServices;
}

async function saveAndReadAppliance({ readHousehold }) {
  await pressButton('Save');
  return (await readHousehold()).appliances.at(-1);
}

async function chooseCurrency(code) {
  await pressField('Currency');
  await typeInto('Search currencies', code);
  await pressButton(new RegExp(`, ${code}$`));
}

function emitInputEvent(label, eventName) {
  return flushUpdates(() => fireEvent(screen.getByLabelText(label), eventName));
}

describe('saving', () => {
  test('a name, serial and warranty date take four taps, counting the date as one', async () => {
    const { readHousehold } = await renderApp();

    await pressButton('Add appliance');
    await typeInto('Name', 'Washer');
    await emitInputEvent('Serial', 'focus');
    await typeInto('Serial', 'XR-4471');
    await pickDate('Warranty ends', '2028-01-10');
    await pressButton('Save');

    expect((await readHousehold()).appliances).toMatchObject([
      { name: 'Washer', serial: 'XR-4471', warrantyExpiry: '2028-01-10' },
    ]);
  });

  test('the detail opens while the notification prompt is unanswered', async () => {
    const { adapters } = await openNewAppliance([], { notificationPermission: 'undetermined' });
    jest
      .spyOn(adapters.reminderScheduler, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));
    await pickDate('Warranty ends', '2028-01-10');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Washer' })).toBeVisible();
  });

  test('Cancel during the save of an unchanged form returns to the detail', async () => {
    const testServices = await createTestServices();
    await testServices.createAppliance({ name: 'Fridge' });
    const resumeCommits = suspendCommits(testServices.adapters);
    await renderApp(testServices);
    await openAppliance('Fridge');
    await chooseMenuAction('Edit');
    await pressButton('Save');

    await pressButton('Cancel');
    await flushUpdates(resumeCommits);

    expect(screen.getByRole('button', { name: 'More actions' })).toBeVisible();
  });

  test('every field is saved', async () => {
    const testServices = await openNewAppliance();
    await typeInto('Brand', 'Miele');
    await typeInto('Room', 'Laundry');
    await typeInto('Model', 'WXF660');
    await typeInto('Serial', '007512');
    await typeInto('Price', '1.355,90 €');
    await typeInto('Retailer', 'Home Depot');
    await typeInto('Notes', 'Line 1\nLine 2');
    await pickDate('Purchased', '2024-03-23');
    await pickDate('Installed', '2024-03-25');
    await pickDate('Warranty ends', '2026-03-23');
    await chooseCurrency('EUR');

    expect(await saveAndReadAppliance(testServices)).toMatchObject({
      name: 'Washer',
      brand: 'Miele',
      room: 'Laundry',
      model: 'WXF660',
      serial: '007512',
      priceMinor: 135590,
      currency: 'EUR',
      retailer: 'Home Depot',
      notes: 'Line 1\nLine 2',
      purchaseDate: '2024-03-23',
      installDate: '2024-03-25',
      warrantyExpiry: '2026-03-23',
    });
  });

  test('saving a new appliance opens its detail', async () => {
    await openNewAppliance();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Washer' })).toBeVisible();
  });

  test('the name field has focus on opening', async () => {
    await openNewAppliance();

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  test('a double tap on Save creates one record', async () => {
    const { readHousehold } = await openNewAppliance();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await flushUpdates(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await readHousehold()).appliances).toHaveLength(1);
  });

  test('a failed write shows a message and keeps the input', async () => {
    const { faults } = await openNewAppliance();
    faults.failAt('sqlite.executeBatch');

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Washer');
  });

  test('a cleared date is saved as no date', async () => {
    const testServices = await openNewAppliance();
    await pickDate('Purchased', '2024-03-23');

    await pressButton('Clear Purchased');

    expect(await saveAndReadAppliance(testServices)).toMatchObject({ purchaseDate: null });
  });

  test.each(['Pacific/Honolulu', 'Australia/Sydney'])(
    'a date picked in %s is unchanged by three more saves',
    async timeZone => {
      const testServices = await openNewAppliance([], { timeZone });
      await pickDate('Purchased', '2024-03-23');
      const savedDates = [(await saveAndReadAppliance(testServices)).purchaseDate];

      while (savedDates.length < 4) {
        await chooseMenuAction('Edit');
        savedDates.push((await saveAndReadAppliance(testServices)).purchaseDate);
      }

      expect(savedDates).toEqual(Array(4).fill('2024-03-23'));
    },
  );
});

describe('validation', () => {
  test('a rejected save is explained beside Save, as the invalid field may be out of view', async () => {
    await openNewAppliance();
    await typeInto('Name', '');

    await pressButton('Save');

    expect(screen.getByText('Not saved yet. Check the marked fields.')).toBeVisible();
  });

  test('a name of only spaces shows an inline error', async () => {
    await openNewAppliance();
    await typeInto('Name', '   ');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeVisible();
  });

  test('an unreadable price shows an inline error and saves nothing', async () => {
    const testServices = await openNewAppliance();
    await typeInto('Price', 'abc');

    expect(await saveAndReadAppliance(testServices)).toBeUndefined();
    expect(screen.getByText('Enter an amount, like 499.00')).toBeVisible();
  });

  test('a price error shows while another field is also invalid', async () => {
    await openNewAppliance();
    await typeInto('Name', '');
    await typeInto('Serial', 'x'.repeat(61));
    await typeInto('Price', '-5');

    await pressButton('Save');

    expect(await screen.findByText('The amount can’t be negative')).toBeVisible();
  });

  test('leaving the price field shows the amount formatted', async () => {
    await openNewAppliance();
    await typeInto('Price', '1,849');

    await emitInputEvent('Price', 'blur');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,849.00');
  });

  test.each([
    ['Warranty ends', 'The warranty ends before the purchase date'],
    ['Installed', 'Installed before the purchase date'],
  ])('"%s" before the purchase warns and still saves', async (label, warning) => {
    const testServices = await openNewAppliance();
    await pickDate('Purchased', '2024-03-23');

    await pickDate(label, '2024-03-22');

    expect(screen.getByText(warning)).toBeVisible();
    expect(await saveAndReadAppliance(testServices)).toBeDefined();
  });
});

describe('shortcuts', () => {
  test('the "2 years" chip counts from the purchase date', async () => {
    const testServices = await openNewAppliance();
    await pickDate('Purchased', '2024-02-29');

    await pressByRole('radio', '2 years');

    expect(await saveAndReadAppliance(testServices)).toMatchObject({
      warrantyExpiry: '2026-02-28',
    });
  });

  test.each([
    ['Room', 'room', 'Kitchen'],
    ['Brand', 'brand', 'Bosch'],
    ['Retailer', 'retailer', 'Home Depot'],
  ])('%s suggests an earlier value', async (label, field, value) => {
    await openNewAppliance([{ [field]: value }]);
    await emitInputEvent(label, 'focus');

    await pressButton(value);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  });

  test('the category follows the name until one is chosen', async () => {
    await openNewAppliance();

    await typeInto('Name', 'Tumble dryer');

    expect(screen.getByRole('button', { name: 'Type, Dryer' })).toBeVisible();
  });

  test('a chosen category is saved', async () => {
    const testServices = await openNewAppliance();
    await pressField('Type');

    await pressByRole('radio', 'Freezer');

    expect(await saveAndReadAppliance(testServices)).toMatchObject({ category: 'freezer' });
  });
});

describe('currency', () => {
  test('a chosen currency is still selected on reopening', async () => {
    await openNewAppliance();
    await chooseCurrency('NOK');
    await pressButton('Save');

    await chooseMenuAction('Edit');

    expect(await screen.findByRole('button', { name: 'Currency, NOK' })).toBeVisible();
  });

  test('a price of 49.00 becomes 49 in JPY', async () => {
    const testServices = await openNewAppliance();
    await typeInto('Price', '49.00');

    await chooseCurrency('JPY');

    expect(await saveAndReadAppliance(testServices)).toMatchObject({
      priceMinor: 49,
      currency: 'JPY',
    });
  });

  test('declining to round an event cost keeps the currency', async () => {
    const testServices = await createTestServices();
    await testServices.createEvent({ costMinor: 4999 });
    await renderApp(testServices);
    await openAppliance('Fridge');
    await chooseMenuAction('Edit');
    await chooseCurrency('JPY');

    await answerConfirmation(testServices.adapters, 'Cancel');

    expect(screen.getByRole('button', { name: 'Currency, USD' })).toBeVisible();
  });
});

describe('cancelling', () => {
  test('Android’s back button asks before discarding changes', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { adapters } = await openNewAppliance();
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await flushUpdates(handleBackPress);

    expect(adapters.dialogs.getOpenRequest()).toMatchObject({ title: 'Discard changes?' });
  });

  test('Cancel without changes closes the editor without a question', async () => {
    await renderApp();
    await pressButton('Add appliance');

    await pressButton('Cancel');

    expect(screen.queryByText('New appliance')).toBeNull();
  });

  test('"Keep editing" keeps the unsaved input', async () => {
    const { adapters } = await openNewAppliance();
    await pressButton('Cancel');

    await answerConfirmation(adapters, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Washer');
  });

  test('"Discard" closes the editor and saves nothing', async () => {
    const { adapters } = await openNewAppliance();
    await pressButton('Cancel');

    await answerConfirmation(adapters, 'Discard');

    expect(await screen.findByText('Add your first appliance')).toBeVisible();
  });
});
