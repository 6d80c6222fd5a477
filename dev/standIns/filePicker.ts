import { FileTooLargeError, PermissionDeniedError } from '../../src/domain/errors';
import { createId } from '../../src/domain/ids';
import type { Device } from '../../src/platform/device';
import type { DocumentRequest, FilePicker, PickedFile } from '../../src/platform/filePicker';
import { CACHE_DIRECTORY, type Disk } from './disk';

const PICKER_DIRECTORY = `${CACHE_DIRECTORY}/picker`;

export type PickSource = 'camera' | 'photos' | DocumentRequest['contentType'];

export interface ChosenFile {
  name: string | null;
  bytes: Uint8Array;
}

/** `chooseFile` stands for the system's picker UI, and resolves `null` on cancel. */
export function createFilePicker(
  disk: Disk,
  device: Device,
  chooseFile: (source: PickSource) => Promise<ChosenFile | null>,
): FilePicker {
  async function pickFile(source: PickSource, maxSizeBytes = Infinity): Promise<PickedFile | null> {
    const file = await chooseFile(source);
    if (file === null) {
      return null;
    }
    if (file.bytes.length > maxSizeBytes) {
      throw new FileTooLargeError(file.bytes.length, maxSizeBytes);
    }
    const path = `${PICKER_DIRECTORY}/${createId()}`;
    try {
      disk.writeFileWithParents(path, file.bytes);
    } catch (error) {
      disk.deletePath(path);
      throw error;
    }
    return { path, name: file.name };
  }

  return {
    pickPhoto: () => pickFile('photos'),
    pickDocument: ({ contentType, maxSizeBytes }) => pickFile(contentType, maxSizeBytes),
    discardFile: async ({ path }) => disk.deletePath(path),
    deleteTemporaryFiles: async () => disk.deletePath(PICKER_DIRECTORY),

    async takePhoto() {
      if (device.isCameraDenied()) {
        throw new PermissionDeniedError('camera');
      }
      return pickFile('camera');
    },
  };
}
