import { strFromU8 } from 'fflate';
import type { ArchiveEntry } from '../../src/platform/archiver';

const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};

function findEndRecord(view: DataView): number {
  for (let offset = view.byteLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new Error('The file has no zip end of central directory record');
}

/** Reads the central directory, because fflate does not expose the encryption flag. */
export function readZipDirectory(bytes: Uint8Array): ArchiveEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const endRecordOffset = findEndRecord(view);
  let offset = view.getUint32(endRecordOffset + END_RECORD.directoryOffset, true);
  const endOffset = offset + view.getUint32(endRecordOffset + END_RECORD.directorySize, true);
  const readUint16 = (fieldOffset: number) => view.getUint16(offset + fieldOffset, true);
  const entries: ArchiveEntry[] = [];

  while (offset < endOffset) {
    if (view.getUint32(offset, true) !== ENTRY_HEADER.signature) {
      throw new Error(`The zip central directory has no entry header at offset ${offset}`);
    }
    const nameOffset = offset + ENTRY_HEADER.length;
    const nameEndOffset = nameOffset + readUint16(ENTRY_HEADER.nameLength);
    const path = strFromU8(bytes.subarray(nameOffset, nameEndOffset));
    entries.push({
      path,
      sizeBytes: view.getUint32(offset + ENTRY_HEADER.uncompressedSize, true),
      isDirectory: path.endsWith('/'),
      // The encryption flag is the lowest bit.
      isEncrypted: readUint16(ENTRY_HEADER.flags) % 2 === 1,
    });
    offset =
      nameEndOffset + readUint16(ENTRY_HEADER.extraLength) + readUint16(ENTRY_HEADER.commentLength);
  }
  return entries;
}
