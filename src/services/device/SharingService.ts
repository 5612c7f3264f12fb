import type { ExportFile } from './FileService';

/** `presented` does not mean sent: the systems report a cancelled share as a success. */
export type ShareResult = { kind: 'presented' } | { kind: 'failed' };

export interface TextMessage {
  subject: string;
  body: string;
}

export interface SharingService {
  shareText(message: TextMessage): Promise<ShareResult>;
  shareFile(file: ExportFile): Promise<ShareResult>;
  /** Uses the system share sheet if the phone has no mail account. */
  composeEmail(message: TextMessage, attachment?: ExportFile): Promise<ShareResult>;
}
