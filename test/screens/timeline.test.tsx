import { screen } from '@testing-library/react-native';
import { openFridgeTab } from '../helpers/attachmentActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { pressButton, typeInto } from '../helpers/screenActions';

async function openTimelineWithCosts() {
  const testServices = await createTestServices();
  const applianceId = (await testServices.createAppliance({ priceMinor: 100_000 })).id;
  await testServices.createEvent({ applianceId, date: '2025-08-20', costMinor: 5000 });
  await testServices.createEvent({ applianceId, date: '2026-11-03', costMinor: 24500 });
  await renderApp(testServices);
  await openFridgeTab('Timeline');
}

test('the summary shows the total and its share of the price', async () => {
  await openTimelineWithCosts();

  expect(screen.getByText('$295.00')).toBeOnTheScreen();
  expect(screen.getByText('2 events · 30% of its price')).toBeOnTheScreen();
});

test('each event shows its running total, newest first', async () => {
  await openTimelineWithCosts();

  const [firstTotal, secondTotal] = screen.getAllByText(/to date$/);

  expect(firstTotal).toHaveTextContent('$295.00 to date');
  expect(secondTotal).toHaveTextContent('$50.00 to date');
});

test('the bars name the cost of each year', async () => {
  await openTimelineWithCosts();

  expect(
    screen.getByLabelText('Cost per year. 2025: $50.00, 2026: $245.00, 2027: $0.00'),
  ).toBeOnTheScreen();
});

test('the file of an event opens in the viewer', async () => {
  const testServices = await createTestServices();
  const { id, applianceId } = await testServices.createEvent();
  await testServices.createAttachment({ applianceId, eventId: id, displayName: 'Invoice.pdf' });
  await renderApp(testServices);
  await openFridgeTab('Timeline');

  await pressButton('Open Invoice.pdf');

  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
});

test('a search result opens a long timeline at the marked event', async () => {
  const testServices = await createTestServices();
  const applianceId = (await testServices.createAppliance()).id;
  for (let index = 0; index < 100; index++) {
    await testServices.createEvent({ applianceId, notes: `Case ${index}X` });
  }
  await renderApp(testServices);

  await pressButton(/^Search/);
  await typeInto(/^Search/, '20X');
  await pressButton(/20X/);

  expect(await screen.findByRole('button', { name: 'Search match' })).toHaveTextContent(/Case 20X/);
});
