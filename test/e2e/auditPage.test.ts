import { auditPage } from '../../dev/screenshots/auditPage';
import { openApp } from './openApp';

const SIZE = 'style="width: 44px; height: 44px"';

test.each([
  ['has no role', `<div tabindex="0" ${SIZE}>Save</div>`],
  ['has no accessible name', `<div role="button" ${SIZE}>\uf101</div>`],
  ['is nested', `<div role="button" ${SIZE}><div role="switch" ${SIZE}>On</div></div>`],
  ['is 44×43', '<div role="tab" style="width: 44px; height: 43px">Info</div>'],
  ['overflows horizontally', '<div style="overflow: hidden auto"><hr style="width: 200vw"></div>'],
])('the audit reports an element that %s', async (expectedProblem, html) => {
  const { page } = await openApp();
  await page.goto('about:blank');
  await page.setContent(html);

  expect(await auditPage(page)).toEqual([expect.stringContaining(expectedProblem)]);
});
