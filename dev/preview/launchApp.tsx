import type { Root } from 'react-dom/client';
import { App } from '../../src/App';
import { getAttachmentFilesDirectory } from '../../src/services/storage/attachmentFiles';
import { createBrowserClock } from './adapters/clock';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import './app.css';
import { applySetup } from './applySetup';
import { keepInputFocusOnPress } from './inputFocus';
import { isInsideFrame, readSetup } from './location';
import { settingsStore, updateSettings } from './settingsStore';
import { openStorage } from './storage';
import { applyTextScale } from './textScale';
import { AlertHost } from './views/AlertHost';
import { PhoneScreen } from './views/PhoneScreen';

export async function launchApp(root: Root): Promise<void> {
  const setup = readSetup();
  const { textScale, systemBars } = settingsStore.getState();
  const clock = createBrowserClock();
  const [storage] = await Promise.all([
    openStorage({ shouldErase: setup.dataset !== undefined }),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  await applySetup(setup, storage, clock);
  if (textScale !== 1) {
    applyTextScale(textScale);
  }

  keepInputFocusOnPress();

  const adapters = createBrowserAdapters(storage, clock);
  root.render(
    <PhoneScreen hasSystemBars={isInsideFrame || systemBars === '1'}>
      <App adapters={adapters} />
      <AlertHost />
    </PhoneScreen>,
  );

  const { billing, device, fileSystem, reminderScheduler } = adapters;
  window.previewControls = {
    updateSettings,
    listNotifications: () => [
      ...reminderScheduler.listDelivered(),
      ...reminderScheduler.listScheduled(),
    ],
    pressNotification: reminderScheduler.emitPress,
    emitStoreStatus: billing.emitStatus,
    emitForeground: device.emitForeground,
    deleteAttachmentFiles: () => storage.disk.deletePath(getAttachmentFilesDirectory(fileSystem)),
    flushStorage: storage.flushChanges,
  };
}
