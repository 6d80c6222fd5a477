import { fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView, View } from 'react-native';
import { renderApp } from '../helpers/renderApp';
import { flushUpdates, pressButton } from '../helpers/screenActions';

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

async function openEditor(windowSize) {
  Dimensions.set({ window: windowSize });
  await renderApp();
  await pressButton('Add appliance');
}

function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 190, width: 844, height: 200 };
  return flushUpdates(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

function getFormScrollView() {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .find(scrollView => within(scrollView).queryByLabelText('Notes'));
}

function resizeForm(height) {
  return flushUpdates(() =>
    fireEvent(getFormScrollView(), 'layout', { nativeEvent: { layout: { height } } }),
  );
}

async function focusNotes({ top, height }) {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, top, 300, height),
  );
  await flushUpdates(() => fireEvent(screen.getByLabelText('Notes'), 'focus'));
}

beforeEach(() => ScrollView.prototype.scrollTo.mockClear());

test('the form scrolls to a focused field that the keyboard covers', async () => {
  await openEditor(PORTRAIT);
  await resizeForm(700);
  await focusNotes({ top: 500, height: 100 });

  await resizeForm(400);

  const [{ y: scrollOffset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(scrollOffset).toBeGreaterThanOrEqual(200);
  expect(scrollOffset).toBeLessThanOrEqual(500);
});

test('the form does not scroll to a focused field that is in view', async () => {
  await openEditor(PORTRAIT);
  await resizeForm(700);

  await focusNotes({ top: 200, height: 100 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test.each([
  ['portrait', PORTRAIT, false],
  ['landscape', LANDSCAPE, true],
])('above the keyboard in %s, Save is fixed only if it fits', async (_name, size, isScrolling) => {
  await openEditor(size);

  await showKeyboard();

  const scrollingSaveButton = within(getFormScrollView()).queryByRole('button', { name: 'Save' });
  expect(scrollingSaveButton !== null).toBe(isScrolling);
});
