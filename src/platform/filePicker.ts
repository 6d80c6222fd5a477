export interface PickedFile {
  /** The path of a temporary copy that the app owns. */
  path: string;
  /** The original file name, or `null` when the source has no meaningful one. */
  name: string | null;
}

export interface DocumentRequest {
  /** Providers mislabel zip and CSV files, so those callers pass `any` and check the content. */
  contentType: 'pdfOrImage' | 'any';
  /** A larger declared size rejects with `FileTooLargeError` before the file is copied. */
  maxSizeBytes?: number;
}

/**
 * The system pickers. Each pick resolves `null` on cancel, and rejects with
 * `PermissionDeniedError`, `CameraUnavailableError` or `StorageFullError` for those causes.
 */
export interface FilePicker {
  takePhoto(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  pickDocument(request: DocumentRequest): Promise<PickedFile | null>;
  /** Deletes the temporary copy, if it still exists, and any directory created for it. */
  discardFile(file: PickedFile): Promise<void>;
  /** Deletes every copy that earlier picks left in the cache and temporary directories. */
  deleteTemporaryFiles(): Promise<void>;
}
