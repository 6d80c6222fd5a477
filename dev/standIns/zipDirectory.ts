import { strFromU8 } from 'fflate';
import type { ArchiveEntry } from '../../src/platform/archiver';

const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  crc32: 16,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const FLAGS = { encrypted: 0x1, utf8: 0x800 };

type ZipEntry = ArchiveEntry & { crc32: number };

function findEndRecord(view: DataView): number {
  for (let offset = view.byteLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new Error('The file has no zip end of central directory record');
}

/** Reads the central directory, because fflate exposes neither the encryption flag nor the CRC-32. */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const endRecordOffset = findEndRecord(view);
  let offset = view.getUint32(endRecordOffset + END_RECORD.directoryOffset, true);
  const endOffset = offset + view.getUint32(endRecordOffset + END_RECORD.directorySize, true);
  const readUint16 = (fieldOffset: number) => view.getUint16(offset + fieldOffset, true);
  const entries: ZipEntry[] = [];

  while (offset < endOffset) {
    if (view.getUint32(offset, true) !== ENTRY_HEADER.signature) {
      throw new Error(`The zip central directory has no entry header at offset ${offset}`);
    }
    const nameOffset = offset + ENTRY_HEADER.length;
    const nameEndOffset = nameOffset + readUint16(ENTRY_HEADER.nameLength);
    const hasFlag = (flag: number) => Math.floor(readUint16(ENTRY_HEADER.flags) / flag) % 2 === 1;
    // fflate extracts a name without the UTF-8 flag as Latin-1, and both names must be equal.
    const path = strFromU8(bytes.subarray(nameOffset, nameEndOffset), !hasFlag(FLAGS.utf8));
    entries.push({
      path,
      sizeBytes: view.getUint32(offset + ENTRY_HEADER.uncompressedSize, true),
      crc32: view.getUint32(offset + ENTRY_HEADER.crc32, true),
      isDirectory: path.endsWith('/'),
      isEncrypted: hasFlag(FLAGS.encrypted),
    });
    offset =
      nameEndOffset + readUint16(ENTRY_HEADER.extraLength) + readUint16(ENTRY_HEADER.commentLength);
  }
  return entries;
}
