import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { searchSheets } from '../../services/sheets/sheetHistory';
import type { Sheet } from '../../services/sheets/sheetSchema';
import { Button } from '../ui/Button';
import type { ListPosition } from '../ui/Card';
import { InlineEmptyState } from '../ui/EmptyState';
import { screenStyles } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { getSectionPosition, VirtualList } from '../ui/VirtualList';

interface SheetSearchListProps {
  sheets: readonly Sheet[];
  renderSheet(sheet: Sheet, position: ListPosition): ReactElement;
}

export function SheetSearchList({ sheets, renderSheet }: SheetSearchListProps): ReactNode {
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);

  // Memoized, so that the keystroke paints first and the list follows in the deferred render.
  const list = useMemo(() => {
    const matches = searchSheets(sheets, query);
    return (
      <VirtualList
        data={matches}
        scrollResetKey={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderSheet(item, getSectionPosition(matches, index))}
        ListEmptyComponent={
          <InlineEmptyState
            icon="magnify"
            title="No sheets found"
            message="Try a sheet, field or product name."
          >
            <Button variant="secondary" label="Show all sheets" onPress={() => setTypedQuery('')} />
          </InlineEmptyState>
        }
      />
    );
  }, [query, renderSheet, sheets]);

  return (
    <>
      <View style={screenStyles.listControls}>
        <SearchField
          label="Search sheets"
          placeholder="Sheet, field or product"
          value={typedQuery}
          onChangeText={setTypedQuery}
        />
      </View>
      {list}
    </>
  );
}
