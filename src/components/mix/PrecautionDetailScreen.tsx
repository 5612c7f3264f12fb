import type { ReactNode } from 'react';

import { formatProductSummary } from '../../services/catalog/productLabels';
import { SEVERITY_LABELS } from '../../services/mix/mixLabels';
import { useServices } from '../app/contexts';
import { FormulationBadge } from '../catalog/FormulationBadge';
import type { ScreenProps } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { Card, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { SEVERITY_TONES } from './PrecautionBanners';

export function PrecautionDetailScreen({ route }: ScreenProps<'PrecautionDetail'>): ReactNode {
  const { system } = useServices().device;
  const { precaution, products } = route.params.match;
  const { severity, summary, message, source, sourceUrl } = precaution;
  return (
    <Screen>
      <Banner tone={SEVERITY_TONES[severity]} title={SEVERITY_LABELS[severity]} message={summary} />
      <Card>
        <Text>{message}</Text>
      </Card>
      <Section title="In your mix">
        <ListCard>
          {products.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={formatProductSummary(product)}
              accessory={<FormulationBadge product={product} />}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Source">
        <ListCard>
          <ListRow
            icon="book-open-variant"
            title={source}
            trailingIcon="open-in-new"
            onPress={sourceUrl ? () => system.openUrl(sourceUrl) : undefined}
          />
        </ListCard>
      </Section>
      <Banner
        tone="neutral"
        title="Check each label"
        message="Labels differ by product, crop and state, and they outrank this precaution."
      />
    </Screen>
  );
}
