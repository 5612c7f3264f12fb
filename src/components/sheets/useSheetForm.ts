import type { FieldPath } from 'react-hook-form';

import { calculateJob, type Job } from '../../services/sheets/calculateSheet';
import { parseSheetForm, type ParsedSheetForm } from '../../services/sheets/parseSheetForm';
import {
  createSheetFormValues,
  type SheetDraft,
  type SheetFormValues,
} from '../../services/sheets/sheetFormValues';
import { useFormatOptions } from '../app/useFormatOptions';
import { useLiveForm, type LiveForm } from '../forms/useLiveForm';

export interface SheetForm extends LiveForm<SheetFormValues>, ParsedSheetForm {
  job: Job | null;
  /** An empty required field has an error only after the user has left it. */
  getError(path: FieldPath<SheetFormValues>): string | undefined;
}

export function useSheetForm(draft: SheetDraft): SheetForm {
  const options = useFormatOptions();
  const form = useLiveForm(() => createSheetFormValues(draft, options));
  const parsedForm = parseSheetForm(form.values, options);
  const { errors, requiredErrors, jobInput } = parsedForm;
  return {
    ...form,
    ...parsedForm,
    job: jobInput && calculateJob(jobInput),
    getError: (path) => errors[path] ?? (form.isTouched(path) ? requiredErrors[path] : undefined),
  };
}
