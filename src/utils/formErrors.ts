import type { ParseResult } from './parseDecimalInput';

/** Messages by field path, such as `lines.2.rateText`. */
export type FormErrors = Partial<Record<string, string>>;

interface ErrorCollector {
  errors: FormErrors;
  /** Returns the value of a valid result, or else null. Adds an invalid one's message to `errors`. */
  collectValue<T>(path: string, result: ParseResult<T> | undefined): T | null;
}

export function createErrorCollector(): ErrorCollector {
  const errors: FormErrors = {};
  return {
    errors,
    collectValue(path, result) {
      if (result?.kind === 'invalid') errors[path] = result.message;
      return result?.kind === 'valid' ? result.value : null;
    },
  };
}

export function getFirstError(...errorSets: FormErrors[]): string | undefined {
  return errorSets.flatMap((errors) => Object.values(errors)).find(Boolean);
}
