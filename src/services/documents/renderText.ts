import { MISSING_VALUE_TEXT } from '../../utils/labeledValue';
import { joinParts } from '../../utils/text';
import {
  hasContent,
  listCellDetails,
  type Document,
  type DocumentSection,
  type TableCell,
} from './Document';

function renderCell(cell: TableCell): string {
  const details = listCellDetails(cell);
  return details.length === 0 ? cell.text : `${cell.text} (${details.join('; ')})`;
}

/** A table becomes a list, because messaging apps do not align columns. */
function renderRow(cells: readonly TableCell[], columns: readonly string[]): string[] {
  return cells.map((cell, index) =>
    index === 0 ? renderCell(cell) : `   ${columns[index]}: ${renderCell(cell)}`,
  );
}

function renderSectionLines(section: DocumentSection): string[] {
  switch (section.kind) {
    case 'values':
      return section.values.map(({ label, value }) => `${label}: ${value ?? MISSING_VALUE_TEXT}`);
    case 'table':
      return section.rows.flatMap((cells) => renderRow(cells, section.columns));
    case 'notices':
      return section.notices.map(({ title, body, footnote }) =>
        joinParts([title, body, footnote], '\n   '),
      );
    case 'paragraph':
      return [section.text];
  }
}

export function renderText({ type, title, subtitle, sections, footer }: Document): string {
  const blocks = sections
    .filter(hasContent)
    .map((section) => [section.title.toUpperCase(), ...renderSectionLines(section)].join('\n'));
  return [`${type}: ${title}\n${subtitle}`, ...blocks, footer].join('\n\n');
}
