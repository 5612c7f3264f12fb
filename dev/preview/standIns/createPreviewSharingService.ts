import type { ExportFile } from '../../../src/services/device/FileService';
import type {
  ShareResult,
  SharingService,
  TextMessage,
} from '../../../src/services/device/SharingService';

function startDownload(uri: string, fileName: string): ShareResult {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  return { kind: 'presented' };
}

async function shareText({ subject, body }: TextMessage): Promise<ShareResult> {
  const uri = URL.createObjectURL(new Blob([body], { type: 'text/plain' }));
  return startDownload(uri, `${subject}.txt`);
}

async function shareFile({ uri, name, mimeType }: ExportFile): Promise<ShareResult> {
  return startDownload(uri, mimeType === 'application/pdf' ? `${name}.html` : name);
}

/** Downloads whatever is shared. */
export function createPreviewSharingService(): SharingService {
  return {
    shareText,
    shareFile,
    composeEmail: (message, attachment) =>
      attachment ? shareFile(attachment) : shareText(message),
  };
}
