import { screen } from '@testing-library/react-native';
import { readPortableState, seedHousehold } from '../helpers/backupActions';
import { changeManifest, readArchive } from '../helpers/backupArchives';
import { chooseBackupFile, saveBackupFile } from '../helpers/backupScreenActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, openHomeTab, pressButton } from '../helpers/screenActions';

test('check 10: a backup restored after deleting all data matches its manifest and reschedules reminders', async () => {
  const services = await createTestServices();
  const { applianceId } = await seedHousehold(services);
  const { adapters, readHousehold } = await renderApp(services);
  await openHomeTab('Settings');
  const archive = await saveBackupFile(services);
  await pressButton('Delete all data');
  await answerConfirmation(adapters, 'Delete');
  expect((await readHousehold()).appliances).toEqual([]);
  expect(adapters.reminderScheduler.listScheduled()).toEqual([]);

  await chooseBackupFile(services, archive);
  await pressButton('Replace and restore');
  await pressButton('Done');

  const { appliances, attachments } = await readPortableState(services);
  expect(readArchive(archive).manifest).toMatchObject({
    applianceCount: appliances.length,
    attachmentCount: attachments.length,
  });
  expect(await screen.findByRole('button', { name: /^Boiler, Warranty/ })).toBeVisible();
  expect(adapters.reminderScheduler.listScheduled()).toMatchObject([
    { fireAt: Date.parse('2027-02-01T09:00Z'), data: { applianceId } },
  ]);
});

test('check 11: a backup with a newer formatVersion shows an error and changes nothing', async () => {
  const services = await createTestServices();
  await seedHousehold(services);
  await renderApp(services);
  const stateBefore = await readPortableState(services);
  await openHomeTab('Settings');

  await chooseBackupFile(services, changeManifest({ formatVersion: 2 }));

  expect(await screen.findByText(/^Made by a newer version/)).toBeVisible();
  expect(await readPortableState(services)).toEqual(stateBefore);
});
