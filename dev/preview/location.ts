import { settingsSchema, setupSchema, type PreviewParameters } from './settings';

export const FRAME_ID = 'phone-screen';
export const isInsideFrame = window.frameElement?.id === FRAME_ID;

/** The address bar holds the parameters for both the panel and the app in its iframe. */
const hostWindow = isInsideFrame ? window.parent : window;

const readParameters = () => Object.fromEntries(new URLSearchParams(hostWindow.location.search));

export const readSetup = () => setupSchema.parse(readParameters());
export const readSettings = () => settingsSchema.parse(readParameters());

/** An `undefined` value removes its parameter. */
export function writeParameters(changes: PreviewParameters): void {
  const url = new URL(hostWindow.location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, String(value));
    }
  }
  hostWindow.history.replaceState(null, '', url);
}
