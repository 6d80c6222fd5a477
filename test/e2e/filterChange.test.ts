import { pressButton, pressTab, waitForText } from '../../dev/browser/pageActions';
import { waitForNotification } from './appActions';
import { openApp } from './openApp';

const TITLE = 'Replace water filter';

let page;

beforeEach(async () => {
  const preview = await openApp({ parameters: { dataset: 'sample' } });
  page = preview.page;
  await waitForNotification(page, TITLE, '2027-01-22T09:00Z');
  await preview.callControl('updateSettings', { today: '2027-01-23' });

  const notifications = await preview.callControl('listNotifications');
  const { data } = notifications.find(({ title }) => title === TITLE);
  await preview.callControl('pressNotification', data);
  await pressButton(page, `Done: ${TITLE}`);
});

test('Done after a notification schedules the next change from today', async () => {
  await waitForText(page, 'Done. Next on Jul 23, 2027');

  await waitForNotification(page, TITLE, '2027-07-23T09:00Z');
});

test('Done after a notification logs the change on the timeline', async () => {
  await pressTab(page, 'Timeline');

  await page.getByRole('button', { name: /Replace water filter.*Jan 23, 2027/ }).waitFor();
});

test('Undo makes the reminder due again and removes the logged change', async () => {
  await pressButton(page, 'Undo');
  await page.getByRole('button', { name: `Done: ${TITLE}` }).waitFor();

  await pressTab(page, 'Timeline');
  await waitForText(page, 'Ice maker replaced');
  expect(await page.getByText('Jan 23, 2027').count()).toBe(0);
});
