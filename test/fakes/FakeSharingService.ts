import type { ExportFile } from '../../src/services/device/FileService';
import type {
  ShareResult,
  SharingService,
  TextMessage,
} from '../../src/services/device/SharingService';

/** Records every attempt, including those that return `failed`. */
export class FakeSharingService implements SharingService {
  readonly sharedTexts: TextMessage[] = [];
  readonly sharedFiles: ExportFile[] = [];
  readonly emails: { message: TextMessage; attachment: ExportFile | undefined }[] = [];
  result: ShareResult = { kind: 'presented' };

  async shareText(message: TextMessage) {
    this.sharedTexts.push(message);
    return this.result;
  }

  async shareFile(file: ExportFile) {
    this.sharedFiles.push(file);
    return this.result;
  }

  async composeEmail(message: TextMessage, attachment?: ExportFile) {
    this.emails.push({ message, attachment });
    return this.result;
  }
}
