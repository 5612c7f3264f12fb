import { createFileName } from '../../utils/createFileName';
import { getCalendarDate } from '../../utils/timestamps';
import type { Device } from '../device/Device';
import type {
  CreateFileResult,
  FileService,
  PdfContent,
  TextFileContent,
} from '../device/FileService';
import type { TextMessage } from '../device/SharingService';
import type { Document } from './Document';
import { renderArticle, renderHtmlPage } from './renderHtml';
import { renderText } from './renderText';

export type ShareDestination = 'email' | 'system_sheet';
export type ShareOutcome = 'presented' | 'file_failed' | 'failed';

export interface ShareContent {
  message: TextMessage;
  file?: PdfContent | TextFileContent;
}

function createFile(
  files: FileService,
  content: PdfContent | TextFileContent,
): Promise<CreateFileResult> {
  return 'html' in content ? files.createPdfFile(content) : files.createTextFile(content);
}

export async function shareContent(
  { files, sharing }: Device,
  { message, file }: ShareContent,
  destination: ShareDestination,
): Promise<ShareOutcome> {
  const creation = file && (await createFile(files, file));
  if (creation?.kind === 'failed') return 'file_failed';

  const attachment = creation?.file;
  if (destination === 'email') return (await sharing.composeEmail(message, attachment)).kind;
  if (attachment) return (await sharing.shareFile(attachment)).kind;
  return (await sharing.shareText(message)).kind;
}

export function createTextContent(document: Document): ShareContent {
  return {
    message: { subject: `${document.type}: ${document.title}`, body: renderText(document) },
  };
}

/** `timestamp` dates the file name: "Mix sheet Soybean post 2026-06-10.pdf". */
export function createPdfContent(document: Document, timestamp: string): ShareContent {
  const subject = `${document.type}: ${document.title}`;
  return {
    message: { subject, body: `${subject}\n${document.subtitle}\n\nThe PDF is attached.` },
    file: {
      name: createFileName(subject, ` ${getCalendarDate(timestamp)}.pdf`),
      html: renderHtmlPage(subject, [renderArticle(document)]),
    },
  };
}
