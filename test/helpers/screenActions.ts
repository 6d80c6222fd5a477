import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestAdapters } from './createTestAdapters';

/** Runs `action`, then the promise callbacks and renders that it causes. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
  });
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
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
