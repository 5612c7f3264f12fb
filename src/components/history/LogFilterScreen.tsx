import { memo, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  EMPTY_LOG_FILTER,
  filterLogs,
  listFilterNames,
  type NameCriterion,
} from '../../services/logs/logFilter';
import type { LogSummary } from '../../services/logs/logSummaries';
import { formatCount } from '../../utils/text';
import { useServices } from '../app/contexts';
import { SearchSelect } from '../forms/SearchSelect';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { WrapRow } from '../ui/layout';
import { SwitchRow } from '../ui/ListRow';
import { FormScreen } from '../ui/Screen';
import { DateRangeField } from './DateRangeField';
import { useLogHistory } from './useLogHistory';

interface NameFilterProps {
  criterion: NameCriterion;
  label: string;
  summaries: readonly LogSummary[];
}

const NameFilter = memo(function NameFilter({
  criterion,
  label,
  summaries,
}: NameFilterProps): ReactNode {
  const { logFilter } = useServices();
  const selectedName = useStore(logFilter, (filter) => filter[criterion]);
  const names = useMemo(() => listFilterNames(summaries, criterion), [criterion, summaries]);
  if (names.length === 0) return null;
  return (
    <SearchSelect
      label={label}
      placeholder={`Any ${label.toLowerCase()}`}
      names={names}
      initialCount={3}
      selectedNames={selectedName === null ? [] : [selectedName]}
      onToggle={(name) => logFilter.setState({ [criterion]: name === selectedName ? null : name })}
    />
  );
});

export function LogFilterScreen({ navigation }: ScreenProps<'LogFilter'>): ReactNode {
  const { logFilter } = useServices();
  const filter = useStore(logFilter);
  const { summaries } = useLogHistory();

  const footer = (
    <WrapRow>
      <Button
        variant="secondary"
        label="Reset"
        flexGrow={1}
        onPress={() => logFilter.setState(EMPTY_LOG_FILTER)}
      />
      <Button
        label={`Show ${formatCount(filterLogs(summaries, filter).length, 'log')}`}
        flexGrow={3}
        onPress={navigation.goBack}
      />
    </WrapRow>
  );

  return (
    <FormScreen footer={footer}>
      <DateRangeField
        summaries={summaries}
        range={filter.dateRange}
        onChange={(dateRange) => logFilter.setState({ dateRange })}
      />
      <ListCard>
        <SwitchRow
          title="Restricted use"
          subtitle="Has a product known to be restricted"
          isChecked={filter.isRestrictedUseOnly}
          onPress={() => logFilter.setState({ isRestrictedUseOnly: !filter.isRestrictedUseOnly })}
        />
        <SwitchRow
          title="Details missing"
          subtitle="Finished, with gaps in the record"
          isChecked={filter.isIncompleteOnly}
          onPress={() => logFilter.setState({ isIncompleteOnly: !filter.isIncompleteOnly })}
        />
      </ListCard>
      <NameFilter criterion="fieldName" label="Field" summaries={summaries} />
      <NameFilter criterion="customerName" label="Customer" summaries={summaries} />
      <NameFilter criterion="productName" label="Product" summaries={summaries} />
    </FormScreen>
  );
}
