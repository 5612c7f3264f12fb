import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { shareContent } from './shareContent';

const message = { subject: 'Mix sheet: Soybean post', body: 'The PDF is attached.' };
const pdfContent = { message, file: { name: 'Sheet.pdf', html: '<p>Sheet</p>' } };

test.each([
  ['a PDF', 'email', pdfContent, { emails: [{ message, attachment: { name: 'Sheet.pdf' } }] }],
  ['a PDF', 'system_sheet', pdfContent, { sharedFiles: [{ mimeType: 'application/pdf' }] }],
  ['text', 'email', { message }, { emails: [{ message, attachment: undefined }] }],
  ['text', 'system_sheet', { message }, { sharedTexts: [message] }],
])('shares %s through %s', async (_, destination, content, expected) => {
  const device = createFakeDevice();
  expect(await shareContent(device, content, destination)).toBe('presented');
  expect(device.sharing).toMatchObject({
    emails: [],
    sharedFiles: [],
    sharedTexts: [],
    ...expected,
  });
});

test('no e-mail is composed when its attachment cannot be created', async () => {
  const device = createFakeDevice();
  device.files.shouldFail = true;
  expect(await shareContent(device, pdfContent, 'email')).toBe('file_failed');
  expect(device.sharing.emails).toEqual([]);
});
