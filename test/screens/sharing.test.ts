import { doubleTapButton, fillFields, tapButton, tapControl } from '../support/actions';
import { createCompleteLog, createSoybeanSheet } from '../support/fixtures';
import { openLog, openSheet, selectSheetAction } from '../support/flows';
import { expectText } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function shareAs(format: string, destination = 'Share…') {
  await tapControl('radio', format);
  await tapButton(destination);
}

describe('sharing a sheet', () => {
  async function openShareOptions() {
    const { device } = await renderApp({ sheets: [createSoybeanSheet()] });
    await selectSheetAction('Soybean post', 'Share');
    return device;
  }

  it('passes a PDF with the precautions to the system sheet', async () => {
    const { sharing, files } = await openShareOptions();

    await shareAs('PDF');

    expect(sharing.sharedFiles).toMatchObject([{ name: 'Mix sheet Soybean post 2026-06-09.pdf' }]);
    expect(files.pdfs[0].html).toContain('Caution: Select Max + Enlist One');
  });

  it('passes text with the precautions and the amounts to the system sheet', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('Plain text');

    expect(sharing.sharedTexts[0].body).toMatch(
      /Caution: Select Max \+ Enlist One.*1\. Select Max.*Full tank: 480 fl oz.*Field: 1,080 fl oz/s,
    );
  });

  it('e-mails text with no attachment', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('Plain text', 'E-mail');

    expect(sharing.emails).toEqual([
      {
        message: { subject: 'Mix sheet: Soybean post', body: expect.stringContaining('480 fl oz') },
      },
    ]);
  });

  it('posts a summary without the field name or the rates', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('Social post');

    expect(sharing.sharedTexts[0].body).toBe(
      'Tank mix for 90 ac in 3 loads: Select Max, Enlist One. Always read the label. Planned with Tankside.',
    );
  });

  it('includes the edits that are on screen', async () => {
    const { device } = await renderApp({ sheets: [createSoybeanSheet()] });
    await openSheet('Soybean post');
    await fillFields({ 'Field size': '75' });

    await tapButton('Share');
    await shareAs('Plain text');

    expect(device.sharing.sharedTexts[0].body).toContain('Field size: 75 ac');
  });

  it('ignores a second tap while the system sheet is open', async () => {
    const { sharing } = await openShareOptions();
    const shareFile = jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(() => {}));

    await doubleTapButton('Share…');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a file that cannot be created', async () => {
    const { files } = await openShareOptions();
    files.shouldFail = true;

    await shareAs('PDF');

    expectText('Couldn’t make the file');
  });

  it('reports a system sheet that does not open', async () => {
    const { sharing } = await openShareOptions();
    sharing.result = { kind: 'failed' };

    await shareAs('PDF');

    expectText('Couldn’t share');
  });
});

describe('sharing a log', () => {
  const COORDINATES = '42.03110, -93.77462';

  async function openShareOptions() {
    const locationFix = { lat: 42.0311, lon: -93.77462, accuracyM: 5, isApproximate: false };
    const { device } = await renderApp({ logs: [createCompleteLog({ locationFix })] });
    await openLog('North 90');
    await tapButton('Share');
    return device;
  }

  it('e-mails the record as a PDF', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('PDF', 'E-mail');

    expect(sharing.emails).toMatchObject([
      { attachment: { name: 'Application record North 90 2026-06-09.pdf' } },
    ]);
  });

  it('puts the whole record in the text', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('Plain text');

    for (const text of [COORDINATES, 'Miller Farms', 'IA 04512', '59639-132', '1,080 fl oz']) {
      expect(sharing.sharedTexts[0].body).toContain(text);
    }
  });

  it('posts a summary without the position by default', async () => {
    const { sharing } = await openShareOptions();

    await shareAs('Social post');

    expect(sharing.sharedTexts[0].body).toBe(
      'Sprayed 90 ac of soybeans in 1 h 15 min on Jun 9, 2026. Wind: 6 mph from SW. Logged with Tankside.',
    );
  });

  it('adds the position on request, but never the customer or the license', async () => {
    const { sharing } = await openShareOptions();
    await tapControl('radio', 'Social post');

    await tapControl('switch', 'Include GPS position');
    await tapButton('Share…');

    expect(sharing.sharedTexts[0].body).toContain(COORDINATES);
    expect(sharing.sharedTexts[0].body).not.toMatch(/Miller|County Road|Reyes|04512/);
  });
});
