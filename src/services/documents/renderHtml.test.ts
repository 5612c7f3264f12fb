import { renderArticle, renderHtmlPage } from './renderHtml';

const MARKUP = '<img src="x"> & Co';

test('every text of a document is escaped', () => {
  const article = renderArticle({
    type: MARKUP,
    title: MARKUP,
    subtitle: MARKUP,
    sections: [
      { title: MARKUP, kind: 'values', values: [{ label: MARKUP, value: MARKUP }] },
      {
        title: '',
        kind: 'table',
        columns: [MARKUP],
        rows: [[{ text: MARKUP, details: [MARKUP] }]],
      },
      { title: '', kind: 'notices', notices: [{ title: MARKUP, body: MARKUP, footnote: MARKUP }] },
      { title: '', kind: 'paragraph', text: MARKUP },
    ],
    footer: MARKUP,
  });
  const html = renderHtmlPage(MARKUP, [article]);
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=&quot;x&quot;&gt; &amp; Co/g)).toHaveLength(15);
});

test('an empty section is omitted with its heading', () => {
  const sections = [{ title: 'Notes', kind: 'paragraph', text: '' }];
  expect(renderArticle({ type: '', title: '', subtitle: '', sections, footer: '' })).not.toContain(
    'Notes',
  );
});
