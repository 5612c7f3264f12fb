import { formatAmount } from '../../utils/amounts';
import type { FormatOptions } from '../../utils/FormatOptions';
import { formatQuantity, VOLUME } from '../../utils/quantities';
import { TOP_UP_STEP_TEXT } from '../mix/mixLabels';
import { describeAmount } from '../sheets/describeSheet';
import { formatRate } from '../sheets/rates';
import type { LoadStep } from './listLoadSteps';

export interface LoadStepDescription {
  title: string;
  amountText: string;
  /** "3 jugs + 40 fl oz (2.5 gal size)" */
  containerText?: string;
  /** "960 fl oz at 12 fl oz/ac" */
  detailText?: string;
  instruction: string;
}

function describeProductStep(
  { line, amount }: Extract<LoadStep, { kind: 'product' }>,
  options: FormatOptions,
): LoadStepDescription {
  const { product, containerSize } = line;
  const { text, compoundText, containerText } = describeAmount(amount, line, options);
  return {
    title: product.name,
    amountText: compoundText ?? text,
    containerText:
      containerText && containerSize
        ? `${containerText} (${formatAmount(containerSize, options)} size)`
        : undefined,
    detailText: `${text} at ${formatRate(line, options)}`,
    instruction:
      product.physicalForm === 'dry'
        ? 'By weight. Let it disperse fully before the next.'
        : 'Let it mix fully before the next.',
  };
}

export function describeLoadStep(step: LoadStep, options: FormatOptions): LoadStepDescription {
  const levelText = formatQuantity(step.levelGal, VOLUME, options);
  switch (step.kind) {
    case 'water': {
      const hasResidual = step.residualVolumeGal.gt(0);
      const residualText = formatQuantity(step.residualVolumeGal, VOLUME, options);
      return {
        title: 'Water, agitation on',
        amountText: hasResidual ? `to ${levelText}` : levelText,
        detailText: hasResidual ? `That includes the ${residualText} of leftover.` : undefined,
        instruction: 'Keep it agitating until the tank is empty.',
      };
    }
    case 'product':
      return describeProductStep(step, options);
    case 'top_up':
      return {
        title: TOP_UP_STEP_TEXT,
        amountText: `to ${levelText}`,
        instruction: 'Rinse empty containers into the tank first.',
      };
    case 'spray_residual':
      return {
        title: 'Spray the leftover',
        amountText: levelText,
        instruction: 'It makes a whole load. Add nothing to it.',
      };
  }
}
