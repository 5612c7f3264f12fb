import { useMemo } from 'react';

import type { Log } from '../../services/logs/logSchema';
import { listLogSummaries } from '../../services/logs/logSummaries';
import {
  createRecordFormValues,
  parseRecordForm,
  type RecordContent,
  type RecordFormValues,
} from '../../services/logs/recordForm';
import { listSuggestionSources } from '../../services/logs/recordSuggestions';
import type { FormErrors } from '../../utils/formErrors';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useCollection } from '../app/useRecords';
import { useLiveForm, type LiveForm } from '../forms/useLiveForm';

export interface RecordForm extends LiveForm<RecordFormValues> {
  errors: FormErrors;
  content: RecordContent;
  /** The earlier logs whose values are suggested. */
  suggestionSources: readonly Log[];
}

export interface RecordFormProps {
  form: RecordForm;
}

export interface LogFormProps extends RecordFormProps {
  /** The log as it was when the form opened. */
  log: Log;
}

/** `initialAreaAc` prefills the area treated; it reaches the record only if the form is saved. */
export function useRecordForm(log: Log, initialAreaAc: string | null): RecordForm {
  const options = useFormatOptions();
  const { records } = useCollection(useServices().logs);
  const form = useLiveForm(() =>
    createRecordFormValues(
      { ...log, details: { ...log.details, areaTreatedAc: initialAreaAc } },
      options,
    ),
  );
  return {
    ...form,
    ...parseRecordForm(form.values, log, options),
    suggestionSources: useMemo(
      () => listSuggestionSources(listLogSummaries(records), log),
      [log, records],
    ),
  };
}
