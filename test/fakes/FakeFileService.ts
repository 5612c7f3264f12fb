import type {
  CreateFileResult,
  ExportFile,
  FileService,
  PdfContent,
  PickFileResult,
  TextFileContent,
} from '../../src/services/device/FileService';

function buildCreatedResult(name: string, mimeType: ExportFile['mimeType']): CreateFileResult {
  return { kind: 'created', file: { uri: `file:///exports/${encodeURI(name)}`, name, mimeType } };
}

export class FakeFileService implements FileService {
  readonly pdfs: PdfContent[] = [];
  readonly textFiles: TextFileContent[] = [];
  pickResult: PickFileResult = { kind: 'cancelled' };
  /** Makes creating and picking a file fail. */
  shouldFail = false;
  staleExportDeletionCount = 0;

  async createPdfFile(content: PdfContent): Promise<CreateFileResult> {
    if (this.shouldFail) return { kind: 'failed' };
    this.pdfs.push(content);
    return buildCreatedResult(content.name, 'application/pdf');
  }

  async createTextFile(content: TextFileContent): Promise<CreateFileResult> {
    if (this.shouldFail) return { kind: 'failed' };
    this.textFiles.push(content);
    return buildCreatedResult(content.name, content.mimeType);
  }

  async pickTextFile(maxSizeBytes: number): Promise<PickFileResult> {
    if (this.shouldFail) return { kind: 'failed' };
    if (this.pickResult.kind !== 'picked') return this.pickResult;
    const sizeBytes = Buffer.byteLength(this.pickResult.text);
    return sizeBytes > maxSizeBytes ? { kind: 'too_large' } : this.pickResult;
  }

  async deleteStaleExports() {
    this.staleExportDeletionCount += 1;
  }
}
