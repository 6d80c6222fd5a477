import { strToU8 } from 'fflate';
import type { Disk } from '../../dev/standIns/disk';
import { createFilePicker, type ChosenFile, type PickSource } from '../../dev/standIns/filePicker';
import type { Device } from '../../src/platform/device';

/** Each pick consumes the oldest queued result. */
export function createFakeFilePicker(disk: Disk, device: Device) {
  const queuedResults: (ChosenFile | Error | null)[] = [];
  const openedSources: PickSource[] = [];

  async function takeResult(source: PickSource): Promise<ChosenFile | null> {
    openedSources.push(source);
    const result = queuedResults.shift();
    if (result === undefined) {
      throw new Error(`The picker for source ${source} was opened with no queued result`);
    }
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }

  return {
    ...createFilePicker(disk, device, takeResult),
    openedSources,

    /** String `content` is encoded as UTF-8. */
    queueFile(name: string | null, content: Uint8Array | string): void {
      queuedResults.push({ name, bytes: typeof content === 'string' ? strToU8(content) : content });
    },

    queueCancel(): void {
      queuedResults.push(null);
    },

    queueError(error: Error): void {
      queuedResults.push(error);
    },
  };
}
