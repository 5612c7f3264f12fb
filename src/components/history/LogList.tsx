import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, useMemo, type ReactNode } from 'react';

import {
  describeLogFilter,
  EMPTY_LOG_FILTER,
  filterLogs,
  type LogFilter,
} from '../../services/logs/logFilter';
import { formatTotalArea, groupByMonth, type LogSummary } from '../../services/logs/logSummaries';
import { formatCount, joinParts } from '../../utils/text';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { Button } from '../ui/Button';
import { InlineEmptyState, LoadingState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/Section';
import { getSectionPosition, VirtualList } from '../ui/VirtualList';
import { LogNotices } from './LogNotices';
import { LogRow } from './LogRow';

interface MonthGroup {
  /** "2026-06" */
  month: string;
  summaries: LogSummary[];
}

type ListItem = MonthGroup | LogSummary;

function isMonthGroup(item: ListItem): item is MonthGroup {
  return 'month' in item;
}

function MonthHeader({ month, summaries }: MonthGroup): ReactNode {
  const options = useFormatOptions();
  const detail = joinParts([
    formatCount(summaries.length, 'log'),
    formatTotalArea(summaries, options),
  ]);
  return <SectionHeader title={format(parseISO(month), 'MMMM yyyy')} detail={detail} />;
}

interface LogListProps {
  summaries: readonly LogSummary[];
  filter: LogFilter;
  isLoading: boolean;
}

export const LogList = memo(function LogList({
  summaries,
  filter,
  isLoading,
}: LogListProps): ReactNode {
  const { logFilter } = useServices();
  const items = useMemo(() => {
    const groups = groupByMonth(filterLogs(summaries, filter));
    return [...groups].flatMap(([month, group]): ListItem[] => [
      { month, summaries: group },
      ...group,
    ]);
  }, [filter, summaries]);

  const emptyState = (
    <InlineEmptyState
      icon="magnify"
      title="No logs found"
      message="Nothing matches this search and these filters."
    >
      <Button
        variant="secondary"
        label="Show all logs"
        onPress={() => logFilter.setState(EMPTY_LOG_FILTER)}
      />
    </InlineEmptyState>
  );

  return (
    <VirtualList
      data={items}
      scrollResetKey={describeLogFilter(filter)}
      keyExtractor={(item) => (isMonthGroup(item) ? item.month : item.log.id)}
      getItemType={(item) => (isMonthGroup(item) ? 'month' : 'log')}
      renderItem={({ item, index }) =>
        isMonthGroup(item) ? (
          <MonthHeader {...item} />
        ) : (
          <LogRow summary={item} {...getSectionPosition(items, index, isMonthGroup)} />
        )
      }
      ListHeaderComponent={<LogNotices summaries={summaries} />}
      ListEmptyComponent={isLoading ? null : emptyState}
      ListFooterComponent={isLoading ? <LoadingState message="Loading older logs…" /> : null}
    />
  );
});
