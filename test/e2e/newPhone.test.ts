import { pickFile, pressButton, pressTab, waitForText } from '../../dev/browser/pageActions';
import { decodeViewerImage, waitForNotification } from './appActions';
import { downloadFile } from './downloads';
import { openApp } from './openApp';

let backup;

beforeAll(async () => {
  const { page } = await openApp({ parameters: { dataset: 'sample' } });
  await pressTab(page, 'Settings');
  await pressButton(page, /^Create backup/);
  backup = await downloadFile(page, 'Save to Files');
});

async function restoreOnNewPhone(parameters = {}) {
  const preview = await openApp({ parameters });
  const { page } = preview;
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'Choose backup file', backup.name, backup.bytes);
  await pressButton(page, 'Replace and restore');
  await waitForText(page, 'Backup restored');
  await pressButton(page, 'Done');
  return preview;
}

test('the restored image and PDF files open after a relaunch', async () => {
  const { page, callControl, reloadApp } = await restoreOnNewPhone();
  await callControl('flushStorage');
  await reloadApp();
  await pressButton(page, /^Fridge,/);
  await pressTab(page, 'Files');

  await pressButton(page, /^Store receipt/);
  expect(await decodeViewerImage(page, 'Store receipt')).toBeGreaterThan(0);
  await pressButton(page, 'Close file');

  await pressButton(page, /^Owner’s manual/);
  await waitForText(page, 'Page 1 of 4');
});

test('the restored reminders are scheduled', async () => {
  const { page } = await restoreOnNewPhone();

  await waitForNotification(page, 'Warranty ends Feb 19', '2027-01-20T09:00Z');
  await waitForNotification(page, 'Replace water filter', '2027-01-22T09:00Z');
  await waitForNotification(page, 'Clean filter', '2027-02-02T09:00Z');
});

test('Restore purchase allows adding to the restored appliances', async () => {
  const { page } = await restoreOnNewPhone({ store: 'owned' });

  await pressButton(page, 'Add appliance');
  await pressButton(page, 'Restore purchase');

  await page.getByRole('textbox', { name: 'Name' }).waitFor();
});
