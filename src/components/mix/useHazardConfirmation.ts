import { loadCustomProducts } from '../../services/catalog/loadCustomProducts';
import type { Product } from '../../services/catalog/productSchema';
import { refreshProducts } from '../../services/catalog/resolveProducts';
import { findCurrentPrecautions } from '../../services/mix/findCurrentPrecautions';
import { formatPrecautionTitle } from '../../services/mix/mixLabels';
import { useServices } from '../app/contexts';
import { useCatalog } from '../catalog/useCatalog';
import { useDialogs } from '../ui/DialogProvider';

interface HazardCheck {
  products: readonly Product[];
  /** Hazards among these products were confirmed earlier. */
  confirmedProducts?: readonly Product[];
  confirmLabel: string;
}

/** Returns a function that resolves true if a mix has no new `avoid`, or the user accepts it. */
export function useHazardConfirmation(): (check: HazardCheck) => Promise<boolean> {
  const services = useServices();
  const catalog = useCatalog();
  const { confirmAction } = useDialogs();

  async function describeHazards(copies: readonly Product[]): Promise<string[]> {
    const products = refreshProducts(copies, await loadCustomProducts(services, copies));
    return findCurrentPrecautions(products, catalog)
      .filter(({ precaution }) => precaution.severity === 'avoid')
      .map((match) => `${formatPrecautionTitle(match)}. ${match.precaution.message}`);
  }

  return async ({ products, confirmedProducts = [], confirmLabel }) => {
    const confirmedHazards = await describeHazards(confirmedProducts);
    const hazards = (await describeHazards(products)).filter(
      (hazard) => !confirmedHazards.includes(hazard),
    );
    if (hazards.length === 0) return true;
    return confirmAction({
      title: 'This mix should be avoided',
      message: hazards.join('\n\n'),
      confirmLabel,
      dismissLabel: 'Go back',
      isDangerous: true,
    });
  };
}
