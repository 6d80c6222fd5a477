export interface PrintRequest {
  html: string;
  /** Page dimensions and margin in whole points. `html` declares the same in its `@page` rule. */
  page: { width: number; height: number; margin: number };
  /** Must not exist; its parent directory must. */
  outputPath: string;
}

export interface PdfPrinter {
  /** Resolves once `outputPath` holds a non-empty PDF. */
  printToFile(request: PrintRequest): Promise<void>;
  /** Deletes output that an interrupted print left in the cache or temporary directory. */
  deleteTemporaryFiles(): Promise<void>;
}
