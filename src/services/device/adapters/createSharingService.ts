import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportFile } from '../FileService';
import type { ShareResult, SharingService, TextMessage } from '../SharingService';

// Thrown by expo-sharing on Android and by expo-mail-composer on iOS, typically on a double tap.
const ALREADY_PRESENTED_ERROR_CODES = ['ERR_SHARING_IN_PROGRESS', 'ERR_OPERATION_IN_PROGRESS'];

function isAlreadyPresentedError(error: unknown): boolean {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && ALREADY_PRESENTED_ERROR_CODES.includes(String(error.code));
}

async function getShareResult(presentation: Promise<void>): Promise<ShareResult> {
  try {
    await presentation;
    return { kind: 'presented' };
  } catch (error) {
    return { kind: isAlreadyPresentedError(error) ? 'presented' : 'failed' };
  }
}

async function presentText({ subject, body }: TextMessage): Promise<void> {
  // Android reads the subject from `title`, iOS from `subject`.
  await Share.share({ title: subject, message: body }, { subject });
}

async function presentFile({ uri, name, mimeType }: ExportFile): Promise<void> {
  await Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
}

async function presentEmail(message: TextMessage, attachment?: ExportFile): Promise<void> {
  const isMailAvailable = await MailComposer.isAvailableAsync().catch(() => false);
  if (!isMailAvailable) return attachment ? presentFile(attachment) : presentText(message);

  await MailComposer.composeAsync({
    subject: message.subject,
    body: message.body,
    attachments: attachment ? [attachment.uri] : [],
  });
}

export function createSharingService(): SharingService {
  return {
    shareText: (message) => getShareResult(presentText(message)),
    shareFile: (file) => getShareResult(presentFile(file)),
    composeEmail: (message, attachment) => getShareResult(presentEmail(message, attachment)),
  };
}
