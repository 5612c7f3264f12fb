import { memo, useMemo, type ReactNode } from 'react';

import { TEXT_DETAILS, type TextDetailName } from '../../services/logs/logFields';
import type { LogDetails } from '../../services/logs/logSchema';
import { listDistinctDetails } from '../../services/logs/recordSuggestions';
import { Chip, ChipScroller } from '../ui/Chip';
import { Column } from '../ui/layout';
import { TextField } from '../ui/TextField';
import type { RecordForm } from './useRecordForm';

const MAX_SUGGESTION_COUNT = 4;

interface DetailTextFieldProps extends Pick<RecordForm, 'setValue' | 'suggestionSources'> {
  name: TextDetailName;
  value: string;
  error: string | undefined;
}

/** A record's text field, with the earlier values that contain what is typed so far. */
export const DetailTextField = memo(function DetailTextField({
  name,
  value,
  error,
  setValue,
  suggestionSources,
}: DetailTextFieldProps): ReactNode {
  const earlierDetails = useMemo(
    () => listDistinctDetails(suggestionSources, name),
    [name, suggestionSources],
  );
  const typedText = value.trim().toLowerCase();
  const suggestions = earlierDetails
    .filter((details) => details[name] !== value && details[name].toLowerCase().includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  function applySuggestion(details: LogDetails): void {
    setValue(name, details[name]);
    if (name === 'customerName' && details.customerAddress !== '') {
      setValue('customerAddress', details.customerAddress);
    }
  }

  return (
    <Column>
      <TextField
        label={TEXT_DETAILS[name].label}
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={(text) => setValue(name, text)}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((details) => (
            <Chip
              key={details[name]}
              label={details[name]}
              onPress={() => applySuggestion(details)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
});
