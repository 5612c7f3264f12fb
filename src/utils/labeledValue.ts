export interface LabeledValue {
  label: string;
  /** Null if the value was not recorded. */
  value: string | null;
}

export const MISSING_VALUE_TEXT = 'Not recorded';
