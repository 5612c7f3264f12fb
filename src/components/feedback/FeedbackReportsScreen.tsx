import type { ReactNode } from 'react';

import { formatDate } from '../../utils/timestamps';
import { useServices } from '../app/contexts';
import { CollectionFallback } from '../app/RecordFallback';
import { useCollection } from '../app/useRecords';
import type { ScreenProps } from '../navigation/routes';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, SplitRow } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FEEDBACK_STATUSES } from './feedbackStatuses';

export function FeedbackReportsScreen({ navigation }: ScreenProps<'FeedbackReports'>): ReactNode {
  const { feedbackReports } = useServices();
  const { records, loadStatus } = useCollection(feedbackReports);
  const reports = [...records.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );

  if (reports.length === 0) {
    return (
      <CollectionFallback
        noun="feedback"
        loadStatus={loadStatus}
        onRetry={feedbackReports.loadAllRecords}
      >
        <EmptyState
          icon="message-alert-outline"
          title="No feedback yet"
          message="If a mix is missing a precaution, report it from the Mix tab and follow it here."
        >
          <Button
            variant="secondary"
            label="Go to Mix"
            onPress={() => navigation.popTo('Tabs', { screen: 'Mix' })}
          />
        </EmptyState>
      </CollectionFallback>
    );
  }
  return (
    <Screen>
      {reports.map(({ id, createdAt, status, products, text }) => (
        <Card key={id}>
          <SplitRow>
            <Text variant="overline" color="textMuted">
              {formatDate(createdAt)}
            </Text>
            <Badge {...FEEDBACK_STATUSES[status].badge} />
          </SplitRow>
          <Column gap="xs">
            <Text variant="title">{products.map(({ name }) => name).join(' + ')}</Text>
            <Text selectable>{text}</Text>
          </Column>
          <Text variant="secondary" color="textMuted">
            {FEEDBACK_STATUSES[status].message}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
