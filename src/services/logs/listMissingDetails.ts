import { isPesticide } from '../catalog/productSchema';
import {
  QUANTITY_DETAIL_NAMES,
  QUANTITY_DETAILS,
  TEXT_DETAIL_NAMES,
  TEXT_DETAILS,
} from './logFields';
import type { Log, LogLine } from './logSchema';

/** Adjuvants and fertilizers have no federal registration number. */
export function lacksRegistrationNumber({
  product,
  registrationNumber,
}: Pick<LogLine, 'product' | 'registrationNumber'>): boolean {
  return registrationNumber === '' && isPesticide(product);
}

/** Names the details that inspectors commonly ask for and that `log` lacks. */
export function listMissingDetails({ details, lines, weatherSnapshots }: Log): string[] {
  return [
    ...TEXT_DETAIL_NAMES.filter((name) => details[name] === '').map(
      (name) => TEXT_DETAILS[name].label,
    ),
    ...QUANTITY_DETAIL_NAMES.filter((name) => details[name] === null).map(
      (name) => QUANTITY_DETAILS[name].label,
    ),
    ...(lines.length === 0 ? ['Products'] : []),
    ...lines.filter(({ rate }) => rate === null).map(({ product }) => `Rate of ${product.name}`),
    ...lines
      .filter(lacksRegistrationNumber)
      .map(({ product }) => `Registration number of ${product.name}`),
    ...(weatherSnapshots.length === 0 ? ['Wind and temperature'] : []),
  ];
}
