import { pressButton, searchFor, typeInto, waitForText } from '../../dev/browser/pageActions';
import { openApp } from './openApp';

test('an appliance added before a reload is found by part of its serial', async () => {
  const { page, reloadApp } = await openApp({ parameters: { dataset: 'empty' } });
  await pressButton(page, 'Add appliance');
  await typeInto(page, 'Name', 'Fridge');
  await typeInto(page, 'Serial', 'XR-4471');
  await pressButton(page, 'Save');
  await waitForText(page, 'XR-4471');

  await reloadApp();
  await searchFor(page, '4471');

  expect(await page.getByText('Serial: XR-4471').textContent()).toBe('Serial: XR-4471');
});
