import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/components/navigation/TabBar';
import { advanceClock, flushUpdates } from './clock';
import { getButton, getField, type Name } from './queries';

export async function tapControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  // A dialog's confirm button is disabled for one cooldown after it appears.
  if (control.props.accessibilityState?.disabled) await flushUpdates();
  expect(control).toBeEnabled();
  fireEvent.press(control);
  await flushUpdates();
}

export async function tapButton(...names: Name[]) {
  for (const name of names) await tapControl('button', name);
}

/** Taps twice, 0.1 s apart. `secondName` is the button's name after the first tap has rendered. */
export async function doubleTapButton(name: Name, secondName = name) {
  fireEvent.press(getButton(name));
  await advanceClock({ seconds: 0.1 });
  fireEvent.press(getButton(secondName));
  await flushUpdates();
}

export async function openTab(name: string) {
  await tapControl(TAB_ROLE, name);
}

/** Replaces the text of each field, by label, and leaves the field. */
export async function fillFields(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    const field = getField(label);
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
    await flushUpdates();
  }
}

/** Appends each key to the text that the field displays. Returns that text after each key. */
export async function typeKeys(label: string, keys: string) {
  const displayedTexts: string[] = [];
  for (const key of keys) {
    const field = getField(label);
    fireEvent.changeText(field, field.props.value + key);
    await flushUpdates();
    displayedTexts.push(getField(label).props.value);
  }
  return displayedTexts;
}
