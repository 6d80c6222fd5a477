export interface SharedFile {
  /** A path inside the cache directory. The receiver sees its base name. */
  path: string;
  mimeType: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The outcome is unknown, and the receiver may read the file after this resolves. */
  shareFile(file: SharedFile): Promise<void>;
  /** Saves a copy where the user chooses. Resolves `true` on a confirmed save, `false` on cancel. */
  saveFile(file: SharedFile): Promise<boolean>;
}
