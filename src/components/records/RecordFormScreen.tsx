import type { ReactNode } from 'react';

import {
  QUANTITY_DETAILS,
  type QuantityDetailName,
  type TextDetailName,
} from '../../services/logs/logFields';
import { calculateDurationSec } from '../../services/logs/logTimes';
import { suggestArea } from '../../services/logs/recordSuggestions';
import { savePastLog, saveRecordContent } from '../../services/logs/saveRecordContent';
import { PROFILE_FIELD_NAMES } from '../../services/settings/profileSchema';
import { formatDuration } from '../../utils/formatDuration';
import { getFirstError } from '../../utils/formErrors';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { FooterHint, INVALID_FORM_HINT } from '../forms/FooterHint';
import { QuantityField } from '../forms/QuantityField';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/layout';
import { FormScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { DetailTextField } from './DetailTextField';
import { IntervalFields } from './IntervalFields';
import { LineTotals } from './LineTotals';
import { MissingRegistrationFields, RecordLineFields } from './RecordLineFields';
import { SegmentFields } from './SegmentFields';
import { useRecordForm } from './useRecordForm';

const SITE_FIELD_NAMES = [
  'fieldName',
  'crop',
  'targetPest',
  'customerName',
  'customerAddress',
] as const;

export function RecordFormScreen({ navigation, route }: ScreenProps<'RecordForm'>): ReactNode {
  const { log, mode } = route.params;
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const runAction = useExclusiveRunner();

  const isFinishing = mode === 'finish';
  const areaSuggestion = log.details.areaTreatedAc === null ? suggestArea(log) : null;
  const form = useRecordForm(log, areaSuggestion?.areaAc ?? log.details.areaTreatedAc);
  const { values, errors, content, setValue } = form;
  const hasErrors = getFirstError(errors) !== undefined;
  const disableGuard = useUnsavedChangesGuard(form.isDirty);

  async function saveForm(): Promise<void> {
    const isSaved = await runWrite(() =>
      mode === 'past'
        ? savePastLog(services, { ...log, ...content })
        : saveRecordContent(services, log.id, content, options),
    );
    if (!isSaved) return;
    disableGuard();
    navigation.popTo('Log', { logId: log.id });
  }

  function renderTextSection(title: string, names: readonly TextDetailName[]): ReactNode {
    const visibleNames = names.filter((name) => !isFinishing || log.details[name] === '');
    if (visibleNames.length === 0) return null;
    return (
      <Section title={title}>
        {visibleNames.map((name) => (
          <DetailTextField
            key={name}
            name={name}
            value={values[name]}
            error={errors[name]}
            setValue={setValue}
            suggestionSources={form.suggestionSources}
          />
        ))}
      </Section>
    );
  }

  function renderQuantityField(name: QuantityDetailName, hint?: string): ReactNode {
    return (
      <QuantityField
        range={QUANTITY_DETAILS[name]}
        input={values[name]}
        hint={hint}
        error={errors[name]}
        onChange={(input) => setValue(name, input)}
      />
    );
  }

  const footer = (
    <>
      <FooterHint text={hasErrors ? INVALID_FORM_HINT : undefined} />
      <WrapRow>
        {isFinishing && (
          <Button variant="secondary" label="Skip" flexGrow={1} onPress={navigation.goBack} />
        )}
        <Button
          label="Save record"
          isDisabled={hasErrors}
          flexGrow={3}
          onPress={() => runAction(saveForm)}
        />
      </WrapRow>
    </>
  );

  return (
    <FormScreen footer={footer}>
      {isFinishing ? (
        <Banner
          tone="primary"
          title={`Finished after ${formatDuration(calculateDurationSec(log.segments))}`}
          message="Add what an inspector asks for, now or later."
        />
      ) : (
        <SegmentFields log={log} form={form} />
      )}
      {renderQuantityField('areaTreatedAc', areaSuggestion?.hint)}
      {(!isFinishing || !log.sheetCopy) && renderQuantityField('sprayVolumeGpa')}
      <LineTotals form={form} />
      {isFinishing && log.sheetCopy ? (
        <MissingRegistrationFields log={log} form={form} />
      ) : (
        <RecordLineFields form={form} />
      )}
      {renderTextSection('Site', SITE_FIELD_NAMES)}
      <IntervalFields log={log} form={form} />
      {renderTextSection('Applicator and equipment', PROFILE_FIELD_NAMES)}
    </FormScreen>
  );
}
