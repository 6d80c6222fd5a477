import { screen } from '@testing-library/react-native';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

test('renderApp resolves with the seeded records on screen', async () => {
  const testServices = await createTestServices();
  await testServices.createAppliance({ name: 'Dishwasher' });

  await renderApp(testServices);

  expect(screen.getByText('Dishwasher')).toBeOnTheScreen();
});
