import { fromUnixTime } from 'date-fns/fromUnixTime';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { RefreshOutcome } from '../../services/catalog/refreshCatalog';
import { formatInteger } from '../../utils/text';
import { createTimestamp, formatDateTime } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useCatalog, useCatalogRefresh } from '../catalog/useCatalog';
import { useStackNavigation } from '../navigation/routes';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ValueList } from '../ui/ValueList';

const OUTCOME_TEXTS: Record<RefreshOutcome, string> = {
  updated: 'The catalog was updated.',
  current: 'The catalog is up to date.',
  unavailable: 'Couldn’t reach the server. The catalog on this phone still works.',
  write_failed: 'An update couldn’t be saved. Free some storage.',
};

export function CatalogSection(): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const { catalogVersion, products, precautions } = useCatalog();
  const { lastCheckedAt } = useStore(useServices().catalogManifest.state);
  const { data: outcome, isFetching, refetch } = useCatalogRefresh();
  return (
    <Section title="Catalog">
      <ValueList
        items={[
          {
            label: 'Version',
            value: formatDateTime(createTimestamp(fromUnixTime(catalogVersion)), options),
          },
          { label: 'Products', value: formatInteger(products.length) },
          { label: 'Precautions', value: formatInteger(precautions.length) },
          {
            label: 'Last check',
            value: lastCheckedAt ? formatDateTime(lastCheckedAt, options) : 'Never',
          },
        ]}
      />
      <ListCard>
        <ListRow
          icon="cloud-sync-outline"
          title="Check now"
          subtitle={isFetching || !outcome ? 'Checking…' : OUTCOME_TEXTS[outcome]}
          trailingIcon="refresh"
          onPress={() => refetch({ cancelRefetch: false })}
        />
        <ListRow
          icon="message-alert-outline"
          title="Your feedback"
          onPress={() => navigation.navigate('FeedbackReports')}
        />
      </ListCard>
    </Section>
  );
}
