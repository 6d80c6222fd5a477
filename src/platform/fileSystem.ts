export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

/**
 * Paths are absolute and not percent-encoded. Writes need an existing parent directory, and
 * reject with `StorageFullError` on a full disk. A failed write can leave a partial file.
 */
export interface FileSystem {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** Creates missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Creates the directory if necessary and excludes it from iCloud backup. */
  excludeFromCloudBackup(directoryPath: string): Promise<void>;
  /** Resolves an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves `null` when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Reads at most the first `byteCount` bytes. */
  readFileHeader(path: string, byteCount: number): Promise<Uint8Array>;
  /** Keeps a byte order mark. Rejects with `InvalidEncodingError` when the bytes are not UTF-8. */
  readTextFile(path: string): Promise<string>;
  readBase64File(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** The URI by which `Image` and `PdfView` load the file. */
  getFileUri(path: string): string;
}
