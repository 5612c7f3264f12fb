import { useMemo, useState, type ReactNode } from 'react';

import { createQueryMatcher, createSearchText } from '../../utils/createQueryMatcher';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field, type FieldProps } from '../ui/Field';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

const MAX_MATCH_COUNT = 6;

interface SearchSelectProps extends FieldProps {
  placeholder: string;
  names: readonly string[];
  selectedNames: readonly string[];
  /** How many of `names` to offer before anything is typed. */
  initialCount?: number;
  onToggle(name: string): void;
}

/** Selects from a list that is too long to show: typing narrows it to a few chips. */
export function SearchSelect({
  placeholder,
  names,
  selectedNames,
  initialCount = 0,
  onToggle,
  ...field
}: SearchSelectProps): ReactNode {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => names.map((name) => ({ name, searchText: createSearchText([name]) })),
    [names],
  );
  const matchesQuery = createQueryMatcher(query);
  const hasQuery = query.trim() !== '';
  const matchingNames = hasQuery
    ? entries
        .filter(({ searchText }) => matchesQuery(searchText))
        .map(({ name }) => name)
        .sort((first, second) => first.length - second.length)
        .slice(0, MAX_MATCH_COUNT)
    : names.slice(0, initialCount);

  function toggleName(name: string): void {
    onToggle(name);
    setQuery('');
  }

  return (
    <Field {...field}>
      <SearchField
        label={field.label}
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
      />
      {hasQuery && matchingNames.length === 0 && (
        <Text variant="secondary" color="textMuted">
          Nothing matches “{query.trim()}”.
        </Text>
      )}
      <ChipGroup>
        {[...new Set([...matchingNames, ...selectedNames])].map((name) => {
          const isSelected = selectedNames.includes(name);
          return (
            <Chip
              key={name}
              label={name}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => toggleName(name)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
