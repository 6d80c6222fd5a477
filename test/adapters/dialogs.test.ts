import { Alert } from 'react-native';
import { createDialogsAdapter } from '../../src/platform/native/dialogsAdapter';

function showConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const confirmation = createDialogsAdapter().requestConfirmation({
    title: 'Delete Fridge?',
    message: 'This can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { confirmation, options, getButton: text => buttons.find(button => button.text === text) };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves %p', async (label, expectedResult) => {
  const { confirmation, getButton } = showConfirmation();

  getButton(label).onPress();

  expect(await confirmation).toBe(expectedResult);
});

test('dismissing the alert resolves false', async () => {
  const { confirmation, options } = showConfirmation();

  options.onDismiss();

  expect(await confirmation).toBe(false);
});

test('a destructive request has a destructive confirm button', () => {
  expect(showConfirmation().getButton('Delete').style).toBe('destructive');
});
