import { MAX_ATTACHMENT_BYTES } from '../../src/constants/limits';
import {
  EmptyFileError,
  MissingFileError,
  UnsupportedFileTypeError,
} from '../../src/domain/attachmentErrors';
import { FileTooLargeError, RecordNotFoundError, StorageFullError } from '../../src/domain/errors';
import { pickDraft } from '../helpers/attachmentActions';
import { createTestServices } from '../helpers/createTestServices';
import { JPEG_BYTES, PDF_BYTES, PNG_BYTES } from '../helpers/fileBytes';

function createJpegBytes(sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(JPEG_BYTES);
  return bytes;
}

test('an attached file is stored as <uuid>.<extension> and keeps its display name', async () => {
  const services = await createTestServices();
  const { id } = await services.createAppliance();
  const draft = await pickDraft(services, 'Kühlschrank Rechnung #2.pdf');

  await services.attachmentService.addAttachment(id, draft);

  expect(await services.attachmentService.listAttachments(id)).toMatchObject([
    {
      displayName: 'Kühlschrank Rechnung #2.pdf',
      relPath: expect.stringMatching(/^files\/[0-9a-f-]{36}\.pdf$/),
      sizeBytes: PDF_BYTES.length,
    },
  ]);
});

test('attaching leaves the stored file and no temporary copy', async () => {
  const services = await createTestServices();
  const { disk } = services.adapters;
  const { id } = await services.createAppliance();

  await services.attachmentService.addAttachment(id, await pickDraft(services));

  expect(disk.listFiles('/cache')).toEqual([]);
  expect(disk.listFiles('/documents/data/attachments').map(disk.readFile)).toEqual([PDF_BYTES]);
});

test('the type comes from the bytes, not from the name', async () => {
  const draft = await pickDraft(await createTestServices(), 'Manual.pdf', PNG_BYTES);

  expect(draft.file.mimeType).toBe('image/png');
});

test('a photo of exactly 50 MB is accepted', async () => {
  const { adapters, attachmentService } = await createTestServices();
  adapters.filePicker.queueFile(null, createJpegBytes(MAX_ATTACHMENT_BYTES));

  expect((await attachmentService.pickFile('photos'))?.sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
});

test.each([
  ['an empty file', () => '', EmptyFileError],
  ['an unsupported type', () => 'GIF89a', UnsupportedFileTypeError],
  ['a photo over 50 MB', () => createJpegBytes(MAX_ATTACHMENT_BYTES + 1), FileTooLargeError],
])('%s is refused and its copy is deleted', async (_description, createContent, ErrorClass) => {
  const { adapters, attachmentService } = await createTestServices();
  adapters.filePicker.queueFile(null, createContent());

  await expect(attachmentService.pickFile('photos')).rejects.toThrow(ErrorClass);

  expect(adapters.disk.listFiles('/cache')).toEqual([]);
});

test('a full disk leaves no record and no stored file', async () => {
  const services = await createTestServices();
  const { id } = await services.createAppliance();
  const draft = await pickDraft(services);
  services.adapters.disk.setFreeBytes(100);

  await expect(services.attachmentService.addAttachment(id, draft)).rejects.toThrow(
    StorageFullError,
  );

  expect((await services.readHousehold()).attachments).toEqual([]);
  expect(services.adapters.disk.listFiles('/documents/data/attachments')).toEqual([]);
});

test('a copy that fails halfway leaves no partial file', async () => {
  const services = await createTestServices();
  const { disk, fileSystem } = services.adapters;
  const { id } = await services.createAppliance();
  const draft = await pickDraft(services);
  jest.spyOn(fileSystem, 'copyFile').mockImplementation(async (_sourcePath, destinationPath) => {
    disk.writeFileWithParents(destinationPath, PDF_BYTES.slice(0, 10));
    throw new StorageFullError();
  });

  await expect(services.attachmentService.addAttachment(id, draft)).rejects.toThrow();

  expect(disk.listFiles('/documents/data/attachments')).toEqual([]);
});

test('attaching to a deleted appliance is refused', async () => {
  const services = await createTestServices();

  await expect(
    services.attachmentService.addAttachment('deleted', await pickDraft(services)),
  ).rejects.toThrow(RecordNotFoundError);
});

test('changing an image to the kind photo makes it the picture of the appliance', async () => {
  const { applianceService, attachmentService, createAttachment } = await createTestServices();
  const { id, applianceId, relPath } = await createAttachment({ mimeType: 'image/jpeg' });

  await attachmentService.updateAttachment(id, { kind: 'photo', displayName: 'Front' });

  expect((await applianceService.findAppliance(applianceId))?.photoRelPath).toBe(relPath);
});

test('a file is shared under a safe name with its extension', async () => {
  const { adapters, attachmentService, createAttachment } = await createTestServices();
  const { id } = await createAttachment({ displayName: 'Kühlschrank Rechnung #2.pdf' });

  await attachmentService.shareAttachment(id);

  expect(adapters.shareSheet.sharedFiles).toEqual([
    { name: 'Kühlschrank Rechnung 2.pdf', mimeType: 'application/pdf', bytes: PDF_BYTES },
  ]);
});

test('sharing a missing file is refused', async () => {
  const services = await createTestServices();
  const attachment = await services.createAttachment();
  services.adapters.disk.deletePath(services.getAttachmentPath(attachment));

  await expect(services.attachmentService.shareAttachment(attachment.id)).rejects.toThrow(
    MissingFileError,
  );
});
