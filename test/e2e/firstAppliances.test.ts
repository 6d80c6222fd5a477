import {
  answerAlert,
  pickDateOrTime,
  pressButton,
  pressTab,
  typeInto,
  waitForText,
} from '../../dev/browser/pageActions';
import { attachPdf, waitForNotification } from './appActions';
import { openApp } from './openApp';

async function addReceiptAndReturnToList(page, applianceName) {
  await pressTab(page, 'Files');
  await pressButton(page, 'Add file');
  await attachPdf(page, `${applianceName} receipt.pdf`);
  await page.getByRole('button', { name: `${applianceName} receipt` }).waitFor();
  await pressButton(page, 'Back');
}

async function saveAppliance(page, name, room) {
  await typeInto(page, 'Name', name);
  await typeInto(page, 'Room', room);
  await pressButton(page, 'Save');
  await addReceiptAndReturnToList(page, name);
}

test('a new user enters ten appliances with receipts, and buys the unlock at the third', async () => {
  const { page, reloadApp } = await openApp();

  await pressButton(page, 'Add appliance');
  await saveAppliance(page, 'Fridge', 'Kitchen');
  await pressButton(page, 'Add appliance');
  await saveAppliance(page, 'Washer', 'Laundry');
  await waitForText(page, '2 of 2 free');

  await pressButton(page, 'Add appliance');
  await pressButton(page, 'Buy for $7.99');
  await saveAppliance(page, 'Dishwasher', 'Kitchen');

  for (const name of ['Oven', 'Microwave', 'Hood', 'Freezer', 'Kettle', 'Toaster', 'Mixer']) {
    await pressButton(page, 'Add appliance');
    await saveAppliance(page, name, 'Kitchen');
  }

  await reloadApp();
  await waitForText(page, '10 in 2 rooms');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Create backup/);
  await page.getByRole('group', { name: '10 files' }).waitFor();
}, 360_000);

test('a tapped suggestion chip fills in the room', async () => {
  const { page } = await openApp({ parameters: { dataset: 'sample' } });
  await pressButton(page, 'Add appliance');
  await typeInto(page, 'Name', 'Dehumidifier');

  await typeInto(page, 'Room', 'bas');
  await pressButton(page, 'Basement');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: /^Dehumidifier, Basement,/ }).waitFor();
});

test('a duplicate starts with the model of its source and no serial', async () => {
  const { page } = await openApp({ parameters: { dataset: 'sample' } });
  await pressButton(page, /^Fridge,/);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Duplicate');
  expect(await page.getByRole('textbox', { name: 'Serial' }).inputValue()).toBe('');
  await typeInto(page, 'Name', 'Garage fridge');
  await pressButton(page, 'Save');

  await page.getByRole('heading', { name: 'Garage fridge' }).waitFor();
  await waitForText(page, 'LRFXS2503S');
});

test('the first warranty date asks for the notification permission and schedules a reminder', async () => {
  const { page } = await openApp({ parameters: { notifications: 'undetermined' } });
  await pressButton(page, 'Add appliance');
  await typeInto(page, 'Name', 'Fridge');

  await pickDateOrTime(page, 'Purchased', '2026-12-01');
  await page.getByRole('radio', { name: '2 years' }).click();
  await pressButton(page, 'Save');
  await answerAlert(page, 'Allow');

  await waitForNotification(page, 'Warranty ends Dec 1', '2028-11-01T09:00Z');
});
