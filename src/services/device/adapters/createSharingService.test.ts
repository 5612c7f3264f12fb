import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportFile } from '../FileService';
import { createSharingService } from './createSharingService';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const composeMail = MailComposer.composeAsync as jest.Mock;
const isMailAvailable = jest.mocked(MailComposer.isAvailableAsync);
const shareFile = jest.mocked(Sharing.shareAsync);
const shareText = jest.spyOn(Share, 'share');

const MESSAGE = { subject: 'Mix sheet: North 190', body: '1. Zidua SC' };
const PDF: ExportFile = {
  uri: 'file:///cache/North%20190.pdf',
  name: 'North 190.pdf',
  mimeType: 'application/pdf',
};

const sharing = createSharingService();

function buildCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  isMailAvailable.mockResolvedValue(true);
  composeMail.mockResolvedValue({ status: 'sent' });
  shareFile.mockResolvedValue();
  shareText.mockResolvedValue({ action: 'sharedAction' });
});

describe('shareText', () => {
  test('sets the subject for both platforms', async () => {
    await sharing.shareText(MESSAGE);

    expect(shareText).toHaveBeenCalledWith(
      { title: MESSAGE.subject, message: MESSAGE.body },
      { subject: MESSAGE.subject },
    );
  });

  test('reports a dismissed sheet as presented', async () => {
    shareText.mockResolvedValue({ action: 'dismissedAction' });

    expect(await sharing.shareText(MESSAGE)).toEqual({ kind: 'presented' });
  });

  test('reports a native error as failed', async () => {
    shareText.mockRejectedValue(buildCodedError('E_UNABLE_TO_OPEN_DIALOG'));

    expect(await sharing.shareText(MESSAGE)).toEqual({ kind: 'failed' });
  });
});

describe('shareFile', () => {
  test('passes the URI and the MIME type', async () => {
    await sharing.shareFile(PDF);

    expect(shareFile).toHaveBeenCalledWith(PDF.uri, {
      mimeType: 'application/pdf',
      dialogTitle: 'North 190.pdf',
    });
  });

  test('reports a concurrent call as presented, since a sheet is open', async () => {
    shareFile.mockRejectedValue(buildCodedError('ERR_SHARING_IN_PROGRESS'));

    expect(await sharing.shareFile(PDF)).toEqual({ kind: 'presented' });
  });

  test('reports a native error as failed', async () => {
    shareFile.mockRejectedValue(buildCodedError('ERR_SHARING_FAILED'));

    expect(await sharing.shareFile(PDF)).toEqual({ kind: 'failed' });
  });
});

describe('composeEmail', () => {
  test('passes the subject, body and attachment', async () => {
    await sharing.composeEmail(MESSAGE, PDF);

    expect(composeMail).toHaveBeenCalledWith({ ...MESSAGE, attachments: [PDF.uri] });
  });

  test.each(['sent', 'saved', 'cancelled'])(
    'reports the status %s as presented',
    async (status) => {
      composeMail.mockResolvedValue({ status });

      expect(await sharing.composeEmail(MESSAGE)).toEqual({ kind: 'presented' });
    },
  );

  test('reports a concurrent call as presented, since a composer is open', async () => {
    composeMail.mockRejectedValue(buildCodedError('ERR_OPERATION_IN_PROGRESS'));

    expect(await sharing.composeEmail(MESSAGE)).toEqual({ kind: 'presented' });
  });

  test('shares the attachment when mail is unavailable', async () => {
    isMailAvailable.mockResolvedValue(false);

    await sharing.composeEmail(MESSAGE, PDF);

    expect(shareFile.mock.lastCall?.[0]).toBe(PDF.uri);
    expect(composeMail).not.toHaveBeenCalled();
  });

  test('shares the text when the availability check rejects', async () => {
    isMailAvailable.mockRejectedValue(buildCodedError('ERR_RESOLVE_ACTIVITY'));

    await sharing.composeEmail(MESSAGE);

    expect(shareText.mock.lastCall?.[0].message).toBe(MESSAGE.body);
  });

  test('reports a native error as failed', async () => {
    composeMail.mockRejectedValue(buildCodedError('ERR_SENDING_FAILED'));

    expect(await sharing.composeEmail(MESSAGE)).toEqual({ kind: 'failed' });
  });
});
