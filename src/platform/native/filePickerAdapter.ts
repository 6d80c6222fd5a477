import type { Device } from '../device';
import type { FilePicker } from '../filePicker';
import type { FileSystem } from '../fileSystem';
import { getCopyDirectory } from './documentCopies';
import { createDocumentPicker } from './documentPicker';
import { createPhotoPicker } from './photoPicker';
import { createPresentationGuard } from './presentationGuard';

export function createFilePickerAdapter(fileSystem: FileSystem, device: Device): FilePicker {
  const photoPicker = createPhotoPicker(fileSystem, device);
  const documentPicker = createDocumentPicker(fileSystem);
  const presentExclusively = createPresentationGuard();

  return {
    takePhoto: () => presentExclusively(photoPicker.takePhoto, null),
    pickPhoto: () => presentExclusively(photoPicker.pickPhoto, null),
    pickDocument: request => presentExclusively(() => documentPicker.pickDocument(request), null),
    discardFile: ({ path }) => fileSystem.deletePath(getCopyDirectory(path) ?? path),

    async deleteTemporaryFiles() {
      await photoPicker.deleteTemporaryFiles();
      await documentPicker.deleteTemporaryFiles();
    },
  };
}
