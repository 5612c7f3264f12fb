import type { LabeledValue } from '../../utils/labeledValue';

export interface TableCell {
  text: string;
  /** Smaller lines under `text`. Empty entries are skipped. */
  details?: readonly (string | null | undefined | false)[];
}

export interface Notice {
  title: string;
  body: string;
  footnote?: string;
  isHazard?: boolean;
}

export type DocumentSection = { title: string } & (
  | { kind: 'values'; values: readonly LabeledValue[] }
  | { kind: 'table'; columns: readonly string[]; rows: readonly (readonly TableCell[])[] }
  | { kind: 'notices'; notices: readonly Notice[] }
  | { kind: 'paragraph'; text: string }
);

/** Plain text in a structure. One document renders as both HTML and text, so they cannot differ. */
export interface Document {
  /** "Mix sheet" */
  type: string;
  title: string;
  subtitle: string;
  sections: readonly DocumentSection[];
  footer: string;
}

export function hasContent(section: DocumentSection): boolean {
  switch (section.kind) {
    case 'values':
      return section.values.length > 0;
    case 'table':
      return section.rows.length > 0;
    case 'notices':
      return section.notices.length > 0;
    case 'paragraph':
      return section.text !== '';
  }
}

export function listCellDetails({ details = [] }: TableCell): string[] {
  return details.flatMap((detail) => detail || []);
}
