import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactNode } from 'react';

import type { Severity } from '../../services/catalog/precautionSchema';
import type { Product } from '../../services/catalog/productSchema';
import type { PrecautionMatch } from '../../services/mix/findPrecautions';
import { formatPrecautionTitle } from '../../services/mix/mixLabels';
import { formatCount } from '../../utils/text';
import { useStackNavigation } from '../navigation/routes';
import { Banner, type BannerTone } from '../ui/Banner';
import { Column } from '../ui/layout';
import { usePrecautions } from './usePrecautions';

export const SEVERITY_TONES: Record<Severity, BannerTone> = {
  avoid: 'danger',
  caution: 'warning',
  info: 'neutral',
};

interface PrecautionBannersProps {
  products: readonly Product[];
}

/** Compares `products` by value, because a form copies them on each keystroke. */
export const PrecautionBanners = memo(function PrecautionBanners({
  products,
}: PrecautionBannersProps): ReactNode {
  const navigation = useStackNavigation();
  const matches = usePrecautions(products);
  const [areNotesExpanded, setAreNotesExpanded] = useState(false);
  const warnings = matches.filter(({ precaution }) => precaution.severity !== 'info');
  const notes = matches.filter(({ precaution }) => precaution.severity === 'info');
  if (matches.length === 0) return null;

  function renderMatch(match: PrecautionMatch): ReactNode {
    const { id, severity, summary } = match.precaution;
    return (
      <Banner
        key={id}
        tone={SEVERITY_TONES[severity]}
        title={formatPrecautionTitle(match)}
        message={summary}
        onPress={() => navigation.navigate('PrecautionDetail', { match })}
      />
    );
  }

  return (
    <Column gap="sm">
      {warnings.map(renderMatch)}
      {notes.length > 0 && (
        <Banner
          tone="neutral"
          title={`${formatCount(notes.length, 'note')} on this mix`}
          isExpanded={areNotesExpanded}
          onPress={() => setAreNotesExpanded(!areNotesExpanded)}
        />
      )}
      {areNotesExpanded && notes.map(renderMatch)}
    </Column>
  );
}, isEqual);
