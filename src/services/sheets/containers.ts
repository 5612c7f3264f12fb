import {
  convertAmount,
  formatAmount,
  formatCompoundAmount,
  getUnitFamily,
  type Amount,
} from '../../utils/amounts';
import { divideRoundedValues, ExactDecimal, type Decimal } from '../../utils/decimal';
import type { FormatOptions } from '../../utils/FormatOptions';
import { formatCount } from '../../utils/text';

function countContainers(amount: Amount, containerSize: Amount): Decimal {
  return divideRoundedValues(convertAmount(amount, containerSize.unit), containerSize.value);
}

function formatContainerCount(count: Decimal, { unit }: Amount): string {
  return formatCount(count.toNumber(), getUnitFamily(unit).dimension === 'volume' ? 'jug' : 'bag');
}

/** "3 jugs + 40 fl oz". Returns null for less than one container. */
export function formatInContainers(
  amount: Amount,
  containerSize: Amount,
  options: FormatOptions,
): string | null {
  const count = countContainers(amount, containerSize);
  if (count.lt(1)) return null;

  const wholeContainers = formatContainerCount(count.floor(), containerSize);
  if (count.isInteger()) return wholeContainers;

  const { unit } = containerSize;
  const value = convertAmount(amount, unit).minus(
    ExactDecimal.mul(containerSize.value, count.floor()),
  );
  return `${wholeContainers} + ${formatCompoundAmount({ value, unit }, options)}`;
}

/** "Bring 8 jugs of 2.5 gal" */
export function formatRequiredContainers(
  amount: Amount,
  containerSize: Amount,
  options: FormatOptions,
): string {
  const count = countContainers(amount, containerSize).ceil();
  return `Bring ${formatContainerCount(count, containerSize)} of ${formatAmount(containerSize, options)}`;
}
