import { screen } from '@testing-library/react-native';
import { chooseMenuAction, renderWithAppliances } from '../helpers/applianceActions';
import { chooseDocument, openFridgeTab } from '../helpers/attachmentActions';
import { answerConfirmation, pressButton } from '../helpers/screenActions';

test('check 8: an attached PDF opens from Files, and is deleted with its appliance', async () => {
  const { adapters } = await renderWithAppliances([{ name: 'Fridge' }]);
  const listStoredFiles = () => adapters.disk.listFiles('/documents/data/attachments');

  await openFridgeTab('Files');
  await pressButton('Add file');
  await chooseDocument(adapters, 'Manual.pdf');
  await pressButton('Attach');
  await pressButton(/^Manual\.pdf, PDF/);

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  expect(listStoredFiles()).toHaveLength(1);

  await pressButton('Close file');
  await chooseMenuAction('Delete');
  await answerConfirmation(adapters, 'Delete');

  expect(await screen.findByText('Add your first appliance')).toBeOnTheScreen();
  expect(listStoredFiles()).toEqual([]);
});
