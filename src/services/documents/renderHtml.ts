import escapeHtml from 'escape-html';

import { MISSING_VALUE_TEXT, type LabeledValue } from '../../utils/labeledValue';
import {
  hasContent,
  listCellDetails,
  type Document,
  type DocumentSection,
  type Notice,
  type TableCell,
} from './Document';
import { DOCUMENT_CSS } from './documentStyles';

/** A longer value takes two of the four columns. */
const MAX_NARROW_VALUE_LENGTH = 26;

function renderTextElement(tagName: string, text: string, className?: string): string {
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapeHtml(text)}</${tagName}>`;
}

function renderValue({ label, value }: LabeledValue): string {
  const definition =
    value === null
      ? renderTextElement('dd', MISSING_VALUE_TEXT, 'missing')
      : renderTextElement('dd', value);
  const openingTag =
    (value?.length ?? 0) > MAX_NARROW_VALUE_LENGTH ? '<div class="wide">' : '<div>';
  return `${openingTag}${renderTextElement('dt', label)}${definition}</div>`;
}

function renderCell(cell: TableCell): string {
  const details = listCellDetails(cell).map((detail) => renderTextElement('small', detail));
  return `<td>${escapeHtml(cell.text)}${details.join('')}</td>`;
}

function renderNotice({ title, body, footnote = '', isHazard }: Notice): string {
  const content =
    renderTextElement('strong', title) +
    renderTextElement('p', body) +
    renderTextElement('small', footnote);
  return `<div class="${isHazard ? 'notice hazard' : 'notice'}">${content}</div>`;
}

function renderSectionBody(section: DocumentSection): string {
  switch (section.kind) {
    case 'values':
      return `<dl>${section.values.map(renderValue).join('')}</dl>`;
    case 'table': {
      const headings = section.columns.map((column) => renderTextElement('th', column));
      const rows = section.rows.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`);
      return `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
    }
    case 'notices':
      return section.notices.map(renderNotice).join('');
    case 'paragraph':
      return renderTextElement('p', section.text, 'paragraph');
  }
}

function renderSection(section: DocumentSection): string {
  const openingTag = section.kind === 'values' ? '<section class="short">' : '<section>';
  return `${openingTag}${renderTextElement('h2', section.title)}${renderSectionBody(section)}</section>`;
}

/** Renders one document, which starts on a new page. */
export function renderArticle({ type, title, subtitle, sections, footer }: Document): string {
  const masthead = `<div class="masthead">${renderTextElement('span', type)}<span>Tankside</span></div>`;
  const header = `<header>${masthead}${renderTextElement('h1', title)}${renderTextElement('p', subtitle)}</header>`;
  const body = sections.filter(hasContent).map(renderSection).join('\n');
  return `<article>${header}\n${body}\n${renderTextElement('footer', footer)}</article>`;
}

export function renderHtmlPage(title: string, articles: readonly string[]): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderTextElement('title', title)}
<style>${DOCUMENT_CSS}</style>
</head>
<body>${articles.join('\n')}</body>
</html>`;
}
