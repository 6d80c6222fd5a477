export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. Extraction does not enforce it. */
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads and writes zip archives without passing their bytes through JavaScript. */
export interface Archiver {
  /**
   * Writes `archivePath`. A file in `sourcePaths` is stored under its base name; a directory
   * contributes its contents. A failure leaves no partial archive.
   */
  createArchive(
    sourcePaths: string[],
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Rejects when `archivePath` is not a readable zip archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /**
   * Extracts `selectedPath`: one file, or everything under a directory. It rejects when no entry
   * matches or a CRC-32 differs, but can resolve with truncated output, so callers verify the sizes.
   */
  extractEntries(
    archivePath: string,
    selectedPath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}
