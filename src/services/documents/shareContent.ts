import { createFileName } from '../../utils/createFileName';
import { getCalendarDate } from '../../utils/timestamps';
import type { Device } from '../device/Device';
import type { PdfContent, TextFileContent } from '../device/FileService';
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

export async function shareContent(
  { files, sharing }: Device,
  { message, file }: ShareContent,
  destination: ShareDestination,
): Promise<ShareOutcome> {
  const result =
    file && (await ('html' in file ? files.createPdfFile(file) : files.createTextFile(file)));
  if (result?.kind === 'failed') return 'file_failed';

  if (destination === 'email') return (await sharing.composeEmail(message, result?.file)).kind;
  return (await (result ? sharing.shareFile(result.file) : sharing.shareText(message))).kind;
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
