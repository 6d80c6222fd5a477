import { createStore } from 'zustand';
import { readSettings, writeParameters } from './location';
import type { PreviewSettings } from './settings';

export const settingsStore = createStore<PreviewSettings>(readSettings);

export function updateSettings(changes: Partial<PreviewSettings>): void {
  writeParameters(changes);
  settingsStore.setState(readSettings(), true);
}

/** Resolves with the setting's value as soon as it is not `stalled`. */
export async function waitWhileStalled<Name extends keyof PreviewSettings>(name: Name) {
  while (settingsStore.getState()[name] === 'stalled') {
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  return settingsStore.getState()[name];
}
