/** Borders and words carry the meaning: iOS drops backgrounds, and many copies are black and white. */
export const DOCUMENT_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 9.5pt/1.3 -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif; color: #13201A; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
article + article { break-before: page; page-break-before: always; }
header { padding-bottom: 7pt; border-bottom: 2pt solid #17603A; }
.masthead { display: flex; justify-content: space-between; }
.masthead, h2 { font-size: 8.5pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: #17603A; }
h1 { margin-top: 4pt; font-size: 20pt; line-height: 1.15; }
h2 { padding: 9pt 0 2pt; break-after: avoid; }
header p, small, dt, footer { color: #46534B; }
small { display: block; font-size: 8.5pt; font-weight: 400; }
.short, tr, .notice, footer { break-inside: avoid; }
dl { display: flex; flex-wrap: wrap; border-top: 0.5pt solid #B8BFB5; }
dl div { width: 25%; padding: 4pt 8pt 0 0; }
dl .wide { width: 50%; }
dt { font-size: 8.5pt; }
dd { font-weight: 700; }
dd.missing { font-weight: 400; font-style: italic; }
table { width: 100%; border-collapse: collapse; }
th { font-size: 8.5pt; border-bottom: 1pt solid #13201A; }
td { font-weight: 700; border-bottom: 0.5pt solid #B8BFB5; font-variant-numeric: tabular-nums; }
th, td { min-width: 68pt; padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
.notice { margin-top: 4pt; padding: 5pt 8pt; border: 0.5pt solid #87938A; border-radius: 3pt; }
.notice.hazard { border: 1.5pt solid #13201A; border-left-width: 6pt; }
.paragraph { white-space: pre-wrap; }
footer { break-before: avoid; margin-top: 10pt; padding-top: 5pt; border-top: 1pt solid #17603A; font-size: 9pt; }
`;
