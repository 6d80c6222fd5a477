import { screen } from '@testing-library/react-native';
import type { Part } from '../../src/domain/records/part';
import { openFridgeTab } from '../helpers/attachmentActions';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';
import { answerConfirmation, pressButton, pressByRole, typeInto } from '../helpers/screenActions';

async function renderWithParts(parts: Partial<Part>[]) {
  const testServices = await createTestServices();
  const applianceId = (await testServices.createAppliance({ name: 'Fridge' })).id;
  for (const fields of parts) {
    await testServices.createPart({ applianceId, ...fields });
  }
  return renderApp(testServices);
}

async function openParts(...parts: Partial<Part>[]) {
  const testServices = await renderWithParts(parts);
  await openFridgeTab('Parts');
  return testServices;
}

async function fillNewPart(name: string, partNumber: string) {
  await pressButton('Add part');
  await pressByRole('radio', 'Part');
  await typeInto('Name', name);
  await typeInto('Part number', partNumber);
}

test('a new part is listed after the others', async () => {
  await openParts({ kind: 'part', partNumber: 'OLD-1', sortIndex: 7 });

  await fillNewPart('Door bin', 'NEW-1');
  await pressButton('Save');

  const partNumbers = screen.getAllByText(/^(OLD|NEW)-1$/).map(text => text.props.children);
  expect(partNumbers).toEqual(['OLD-1', 'NEW-1']);
});

test('filters are listed before parts, under their own heading', async () => {
  await openParts({ kind: 'part' }, { kind: 'filter' });

  const headings = screen.getAllByRole('heading', { name: /^(Filters|Parts)$/ });

  expect(headings.map(heading => heading.props.children)).toEqual(['Filters', 'Parts']);
});

test('a blank part number shows an error', async () => {
  await openParts();

  await fillNewPart('Door bin', ' ');
  await pressButton('Save');

  expect(screen.getByText('Enter the part number')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the input', async () => {
  const { faults } = await openParts();
  await fillNewPart('Door bin', 'AAP-1');
  faults.failAt('sqlite.executeBatch');

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Part number')).toHaveDisplayValue('AAP-1');
});

test('an edit shows in the list', async () => {
  await openParts({ label: 'Water filter' });

  await pressButton(/Water filter/);
  await typeInto('Part number', 'LT1000P');
  await pressButton('Save');

  expect(screen.getByText('LT1000P')).toBeOnTheScreen();
});

test('a part is deleted after a confirmation', async () => {
  const { adapters } = await openParts({ label: 'Water filter' });

  await pressButton(/Water filter/);
  await pressButton('Delete part');
  await answerConfirmation(adapters, 'Delete');

  expect(await screen.findByText('No parts yet')).toBeOnTheScreen();
});

test('the part number can be copied', async () => {
  const { adapters } = await openParts({ partNumber: 'LT1000P' });

  await pressButton('Copy part number LT1000P');

  expect(adapters.clipboard.copiedTexts).toEqual(['LT1000P']);
});

test('a search result opens a long list at the marked part', async () => {
  await renderWithParts(
    Array.from({ length: 100 }, (_, index) => ({ partNumber: `PN-${index}X` })),
  );

  await pressButton(/^Search/);
  await typeInto(/^Search/, 'PN-80X');
  await pressButton(/PN-80X/);

  expect(await screen.findByRole('button', { name: 'Search match' })).toHaveTextContent(/PN-80X/);
});
