import { formatRate } from '../../services/sheets/rates';
import { saveSheet } from '../../services/sheets/sheetActions';
import type { DraftLine } from '../../services/sheets/sheetFormValues';
import {
  findRateOutliers,
  getSheetHistory,
  type RateOutlier,
} from '../../services/sheets/sheetHistory';
import { listProducts, type SheetPlan } from '../../services/sheets/sheetSchema';
import { formatNumber } from '../../utils/formatNumber';
import type { FormatOptions } from '../../utils/FormatOptions';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { useHazardConfirmation } from '../mix/useHazardConfirmation';
import { useDialogs } from '../ui/DialogProvider';

function describeOutlier(
  { line, lastLine, factor, direction }: RateOutlier,
  options: FormatOptions,
): string {
  const comparison = `${formatNumber(factor, options, 1)} times ${direction}`;
  return `${line.product.name}: ${formatRate(line, options)} is ${comparison} than the ${formatRate(lastLine, options)} you used last.`;
}

/**
 * Returns a function that saves a plan after the user has confirmed any unusual rate or hazard that
 * `confirmedLines` did not have. It resolves true if the sheet was saved.
 */
export function useSaveSheet(
  sheetId: string,
  confirmedLines: readonly DraftLine[],
): (plan: SheetPlan) => Promise<boolean> {
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const confirmHazards = useHazardConfirmation();
  const { confirmAction } = useDialogs();

  async function confirmRates(plan: SheetPlan): Promise<boolean> {
    await services.sheets.loadAllRecords();
    const outliers = findRateOutliers(
      plan,
      confirmedLines,
      getSheetHistory(services.sheets.state.getState().records),
    );
    if (outliers.length === 0) return true;
    return confirmAction({
      title: 'Check the rate and its unit',
      message: outliers.map((outlier) => describeOutlier(outlier, options)).join('\n\n'),
      confirmLabel: 'It matches the label',
      dismissLabel: 'Change it',
      isDangerous: true,
    });
  }

  return async (plan) => {
    if (!(await confirmRates(plan))) return false;
    const areHazardsConfirmed = await confirmHazards({
      products: listProducts(plan.lines),
      confirmedProducts: listProducts(confirmedLines),
      confirmLabel: 'Save anyway',
    });
    if (!areHazardsConfirmed) return false;
    return runWrite(() => saveSheet(services, sheetId, plan));
  };
}
