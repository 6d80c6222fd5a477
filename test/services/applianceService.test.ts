import { buildAppliance } from '../../dev/datasets/records';
import { FreeLimitError } from '../../src/domain/errors';
import { createTestServices } from '../helpers/createTestServices';

const NO_REMINDER = { isWarrantyReminderEnabled: false };

async function createApplianceFixture(options = {}) {
  const testServices = await createTestServices(options);
  const { applianceService } = testServices;
  return {
    ...testServices,
    addAppliance: (fields = {}) =>
      applianceService.createAppliance(buildAppliance(fields), NO_REMINDER),
    editAppliance: (appliance, fields) =>
      applianceService.updateAppliance(appliance.id, { ...appliance, ...fields }, NO_REMINDER),
  };
}

describe('saving', () => {
  test('a saved appliance is still there after a relaunch', async () => {
    const { addAppliance, relaunch } = await createApplianceFixture();
    const appliance = await addAppliance({ serial: '007', priceMinor: 0, currency: 'NOK' });

    const { applianceService } = await relaunch();

    expect(await applianceService.findAppliance(appliance.id)).toMatchObject({
      serial: '007',
      priceMinor: 0,
      currency: 'NOK',
    });
  });

  test('a save succeeds although a change listener throws', async () => {
    const { addAppliance, changeNotifier } = await createApplianceFixture();
    changeNotifier.subscribeToChanges(() => {
      throw new Error('Listener failure');
    });

    expect(await addAppliance({ name: 'Oven' })).toMatchObject({ name: 'Oven' });
  });

  test('text is trimmed, and blank text is stored as null', async () => {
    const { addAppliance } = await createApplianceFixture();

    expect(await addAppliance({ name: ' Fridge ', brand: '  ' })).toMatchObject({
      name: 'Fridge',
      brand: null,
    });
  });

  test('SQL syntax in a name is stored as text', async () => {
    const { addAppliance, applianceService } = await createApplianceFixture();
    const name = "O'Brien's'); DROP TABLE appliances; --";

    await addAppliance({ name });

    expect(await applianceService.listAppliances()).toMatchObject([{ name }]);
  });

  test('a NUL character does not truncate the stored text', async () => {
    const { addAppliance, applianceService } = await createApplianceFixture();

    await addAppliance({ name: 'Fri\0dge' });

    expect(await applianceService.listAppliances()).toMatchObject([{ name: 'Fridge' }]);
  });

  test.each([
    ['name', 80],
    ['model', 60],
    ['serial', 60],
  ])('%s is rejected above %d characters', async (field, maxLength) => {
    const { addAppliance } = await createApplianceFixture();

    await expect(addAppliance({ [field]: 'x'.repeat(maxLength + 1) })).rejects.toThrow(
      `Use ${maxLength} characters or fewer`,
    );
  });

  test('a price above the limit is rejected', async () => {
    const { addAppliance } = await createApplianceFixture();

    await expect(addAppliance({ priceMinor: 1_000_000_001 })).rejects.toThrow('exceeds the limit');
  });

  test('an emoji counts as one character of the name', async () => {
    const { addAppliance } = await createApplianceFixture();
    const name = '🧊'.repeat(80);

    expect(await addAppliance({ name })).toMatchObject({ name });
  });

  test('"kitchen" joins the existing room "Kitchen"', async () => {
    const { addAppliance } = await createApplianceFixture();
    await addAppliance({ room: 'Kitchen' });

    expect(await addAppliance({ room: 'kitchen' })).toMatchObject({ room: 'Kitchen' });
  });

  test('the only appliance in a room can correct its spelling', async () => {
    const { addAppliance, editAppliance } = await createApplianceFixture();
    const appliance = await addAppliance({ room: 'kitchen' });

    expect(await editAppliance(appliance, { room: 'Kitchen' })).toMatchObject({ room: 'Kitchen' });
  });
});

test('appliances are listed alphabetically, ignoring case and accents', async () => {
  const { createAppliance, applianceService } = await createApplianceFixture();
  for (const name of ['washer', 'Étuve', 'Alarm 10', 'Alarm 2']) {
    await createAppliance({ name });
  }

  const appliances = await applianceService.listAppliances();

  expect(appliances.map(({ name }) => name)).toEqual(['Alarm 2', 'Alarm 10', 'Étuve', 'washer']);
});

describe('the free limit', () => {
  test('a third appliance is rejected while locked', async () => {
    const { addAppliance } = await createApplianceFixture();
    await addAppliance();
    await addAppliance();

    await expect(addAppliance()).rejects.toBeInstanceOf(FreeLimitError);
  });

  test('concurrent saves cannot exceed the limit', async () => {
    const { addAppliance, applianceService } = await createApplianceFixture();

    await Promise.allSettled([addAppliance(), addAppliance(), addAppliance()]);

    expect(await applianceService.listAppliances()).toHaveLength(2);
  });

  test('a third appliance is accepted when unlocked', async () => {
    const { addAppliance, applianceService } = await createApplianceFixture({ isUnlocked: true });

    await Promise.all([addAppliance(), addAppliance(), addAppliance()]);

    expect(await applianceService.listAppliances()).toHaveLength(3);
  });

  test('appliances above the limit stay editable while locked', async () => {
    const { createAppliance, editAppliance } = await createApplianceFixture();
    await createAppliance();
    await createAppliance();
    const thirdAppliance = await createAppliance();

    expect(await editAppliance(thirdAppliance, { name: 'Oven' })).toMatchObject({ name: 'Oven' });
  });
});

describe('currency', () => {
  test.each([
    [4900, 'USD', 'JPY', 49],
    [49, 'JPY', 'BHD', 49000],
    [4950, 'USD', 'JPY', 50],
    [null, 'USD', 'JPY', null],
  ])(
    'a cost of %s in %s becomes, in %s, %s',
    async (costMinor, currency, newCurrency, expected) => {
      const { createAppliance, createEvent, editAppliance, readHousehold } =
        await createApplianceFixture();
      const appliance = await createAppliance({ currency });
      await createEvent({ applianceId: appliance.id, costMinor });

      await editAppliance(appliance, { currency: newCurrency });

      expect((await readHousehold()).events).toMatchObject([{ costMinor: expected }]);
    },
  );

  test('changing the default currency leaves existing appliances unchanged', async () => {
    const { addAppliance, applianceService, settingsService } = await createApplianceFixture();
    const { id } = await addAppliance({ priceMinor: 184900, currency: 'USD' });

    settingsService.updateSettings({ currency: 'JPY' });

    expect(await applianceService.findAppliance(id)).toMatchObject({
      priceMinor: 184900,
      currency: 'USD',
    });
  });
});

test('deleting an appliance deletes its child records and no others', async () => {
  const fixture = await createApplianceFixture();
  await fixture.createPart();
  const expectedHousehold = await fixture.readHousehold();
  const { id: applianceId } = await fixture.createAppliance();
  await fixture.createPart({ applianceId });
  await fixture.createEvent({ applianceId });
  await fixture.createReminder({ applianceId });
  await fixture.createAttachment({ applianceId });

  await fixture.applianceService.deleteAppliance(applianceId);

  expect(await fixture.readHousehold()).toEqual(expectedHousehold);
});
