import { screen, within } from '@testing-library/react-native';

export type Name = string | RegExp;

type Element = ReturnType<typeof screen.getByRole>;

function getLabel(element: Element): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the closest host ancestor of `element` whose props satisfy `predicate`. */
function findAncestor(element: Element, predicate: (props: Element['props']) => boolean) {
  let ancestor = element.parent;
  while (ancestor && !(typeof ancestor.type === 'string' && predicate(ancestor.props))) {
    ancestor = ancestor.parent;
  }
  return ancestor;
}

/** FlashList recycles its cells, so their order in the tree differs from that on screen. */
function sortByCellIndex(elements: Element[]) {
  const getCellIndex = (element: Element) =>
    findAncestor(element, (props) => props.index !== undefined)?.props.index ?? 0;
  return elements.toSorted((first, second) => getCellIndex(first) - getCellIndex(second));
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

/** Returns the accessibility labels of the visible elements with `role`, in screen order. */
export function listLabels(role: string, name?: Name) {
  return sortByCellIndex(screen.queryAllByRole(role, { name })).map(getLabel);
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return sortByCellIndex(screen.queryAllByText(pattern)).map(getTextContent);
}

export function listErrors() {
  return screen.queryAllByRole('alert').map(getTextContent);
}

/** Returns each figure with its caption, such as "Full tank: 640 fl oz". */
export function listFigures() {
  return listLabels('group');
}

export function listMixingOrder() {
  return listLabels('button', /^Step \d+: /).map((label) => label.replace(/^Step \d+: /, ''));
}

/** Returns the product names of the rendered picker or favorites rows. */
export function listProductRows() {
  return sortByCellIndex(screen.queryAllByLabelText(/^Info on /)).map((row) =>
    getLabel(row).replace('Info on ', ''),
  );
}

export function getCurrentLoadStep() {
  return getLabel(screen.getByRole('group', { name: /^Add now: / })).replace('Add now: ', '');
}

/** Returns the value beside `label` in a `ValueList`. */
export function getRowValue(label: string) {
  const row = screen
    .getAllByText(label)
    .map((text) => findAncestor(text, (props) => props.accessible && props.role === undefined))
    .find(Boolean);
  if (!row) throw new Error(`No ValueList row has label "${label}"`);
  return within(row).getAllByText(/./).map(getTextContent).at(-1);
}

export function expectText(...texts: Name[]) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryAllByText(text).map(getTextContent)).toEqual([]);
}

export function expectFigures(...figures: string[]) {
  expect(listFigures()).toEqual(expect.arrayContaining(figures));
}
