import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { TestAdapters } from './createTestAdapters';

/** Longer than the navigator's transition timers, and much shorter than a toast. */
const TRANSITION_DELAY_MS = 100;

// Real timers of the navigator and of animations would update state outside `act`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

/** Runs `action`, then the promise callbacks, renders and transitions that it causes. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DELAY_MS));
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** React Navigation gives a bottom tab the role `button` on iOS and `tab` on Android. */
export function openHomeTab(name: string): Promise<void> {
  return pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Replaces the text of the input. */
export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses a date, time or choice field, whose accessibility label is "<label>, <value>". */
export function pressField(label: string): Promise<void> {
  return pressButton(new RegExp(`^${label.replace(/[^\w ]/g, '\\$&')}, `));
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(label: string, date: string): Promise<void> {
  await pressField(label);
  await typeInto('System date picker', date);
}

/** `time` is `HH:mm`. */
export async function pickTime(label: string, time: string): Promise<void> {
  await pressField(label);
  await typeInto('System time picker', time);
}

/** Waits for a confirmation to open, then presses its button labelled `buttonLabel`. */
export async function answerConfirmation({ dialogs }: TestAdapters, buttonLabel: string) {
  await waitFor(() => expect(dialogs.getOpenRequest()).not.toBeNull());
  await flushUpdates(() => dialogs.pressButton(buttonLabel));
}
