export interface ExportFile {
  uri: string;
  name: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/csv';
}

export type CreateFileResult = { kind: 'created'; file: ExportFile } | { kind: 'failed' };

export type PickFileResult =
  | { kind: 'picked'; text: string }
  | { kind: 'too_large' }
  | { kind: 'cancelled' }
  | { kind: 'failed' };

export interface PdfContent {
  /** A sanitized file name with its extension. */
  name: string;
  /** A whole document without an `@page` rule; the adapter sets the page size and margins. */
  html: string;
}

export interface TextFileContent {
  /** A sanitized file name with its extension. */
  name: string;
  mimeType: ExportFile['mimeType'];
  text: string;
}

export interface FileService {
  createPdfFile(content: PdfContent): Promise<CreateFileResult>;
  createTextFile(content: TextFileContent): Promise<CreateFileResult>;
  /** Opens the system picker. A file above `maxSizeBytes` is not read. */
  pickTextFile(maxSizeBytes: number): Promise<PickFileResult>;
  /** Deletes the files that earlier launches created for sharing. */
  deleteStaleExports(): Promise<void>;
}
