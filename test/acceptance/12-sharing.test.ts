import { fillFields, tapButton, tapControl } from '../support/actions';
import { getCatalogProducts } from '../support/fixtures';
import { renderApp } from '../support/renderApp';

describe('12. Sharing', () => {
  async function emailSheetAsPdf() {
    const { device } = await renderApp({ mix: getCatalogProducts('Select Max', 'Pristine') });
    await tapButton('Create Mix Sheet');
    await fillFields({
      'Sheet name': 'Bean post',
      'Field size': '100',
      'Spray volume': '15',
      'Tank size': '300',
      'Rate of Pristine': '10',
      'Rate of Select Max': '32',
    });
    await tapButton('Share');
    await tapControl('radio', 'PDF');
    await tapButton('E-mail');
    return {
      emails: device.sharing.emails,
      pdfText: device.files.pdfs[0]?.html.replace(/(<[^>]+>\s*)+/g, ' '),
    };
  }

  it('attaches a PDF with a readable name to an e-mail', async () => {
    const { emails } = await emailSheetAsPdf();

    expect(emails).toMatchObject([
      {
        message: { subject: 'Mix sheet: Bean post' },
        attachment: { name: 'Mix sheet Bean post 2026-06-11.pdf', mimeType: 'application/pdf' },
      },
    ]);
  });

  it('lists the inputs, the mixing order and the amounts per tank and per field', async () => {
    const { pdfText } = await emailSheetAsPdf();

    expect(pdfText).toContain('Field size 100 ac Spray volume 15 gal/ac Tank size 300 gal');
    expect(pdfText).toContain('Product Rate Full tank Field');
    expect(pdfText).toMatch(/1\. Pristine .* 10 oz\/ac 200 oz .* 1,000 oz .* 2\. Select Max/);
    expect(pdfText).toMatch(/2\. Select Max .* 32 fl oz\/ac 640 fl oz .* 3,200 fl oz/);
  });
});
