import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';

/** Launches the app over one seeded appliance for each entry of `fieldSets`. */
export async function renderWithAppliances(fieldSets, options = {}) {
  const testServices = await createTestServices(options);
  for (const fields of fieldSets) {
    await testServices.createAppliance(fields);
  }
  return renderApp(testServices);
}

export function openAppliance(name: string) {
  return pressButton(new RegExp(`^${name}, .*Warranty: `));
}

export async function chooseMenuAction(title: string) {
  await pressButton('More actions');
  await pressButton(title);
}
