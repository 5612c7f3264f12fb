import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { formatCorrection } from '../../services/logs/corrections';
import { describeDetails, describeTimes } from '../../services/logs/describeLog';
import type { Log } from '../../services/logs/logSchema';
import { formatDateTime } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { DeleteLogButton } from '../logs/DeleteLogButton';
import { LocationCard } from '../logs/LocationCard';
import { NotesField } from '../logs/NotesField';
import { Header } from '../navigation/Header';
import { useStackNavigation } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { WrapRow } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { FormScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ValueList } from '../ui/ValueList';
import { WeatherSnapshots } from '../weather/WeatherSnapshots';
import { RecordProducts } from './RecordProducts';
import { RecordSheetLinks } from './RecordSheetLinks';
import { RecordSummary } from './RecordSummary';
import { RemainderLink } from './RemainderLink';

interface RecordProps {
  log: Log;
}

function isEqualExceptNotes({ log: first }: RecordProps, { log: second }: RecordProps): boolean {
  return isEqual({ ...first, notes: second.notes, updatedAt: second.updatedAt }, second);
}

/** Does not re-render as the notes are typed. */
const RecordSections = memo(function RecordSections({ log }: RecordProps): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  return (
    <>
      <RecordSummary log={log} />
      <RemainderLink log={log} />
      <RecordProducts log={log} />
      {describeDetails(log, options).map(({ title, values }) => (
        <Section key={title} title={title}>
          <ValueList items={values} />
        </Section>
      ))}
      <Section title="Time and place">
        <ValueList items={describeTimes(log, options)} />
        {log.locationFix ? (
          <LocationCard locationFix={log.locationFix} />
        ) : (
          <ValueList items={[{ label: 'GPS location', value: null }]} />
        )}
      </Section>
      <Section
        title="Weather"
        action={{
          label: 'Add weather',
          onPress: () => navigation.navigate('WeatherForm', { log }),
        }}
      >
        {log.weatherSnapshots.length > 0 ? (
          <Card>
            <WeatherSnapshots log={log} />
          </Card>
        ) : (
          <ValueList items={[{ label: 'Wind and temperature', value: null }]} />
        )}
      </Section>
      {log.corrections.length > 0 && (
        <Section title="Corrections">
          <ListCard>
            {log.corrections.map((correction, index) => (
              <ListRow
                key={index}
                title={correction.label}
                subtitle={`${formatCorrection(correction)}\n${formatDateTime(correction.correctedAt, options)}`}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}, isEqualExceptNotes);

export function RecordDetail({ log }: RecordProps): ReactNode {
  const navigation = useStackNavigation();
  const footer = (
    <WrapRow>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label="Edit"
        flexGrow={1}
        onPress={() => navigation.navigate('RecordForm', { log, mode: 'edit' })}
      />
      <Button
        icon="export-variant"
        label="Share"
        flexGrow={3}
        onPress={() => navigation.navigate('ShareLog', { log })}
      />
    </WrapRow>
  );
  return (
    <FormScreen footer={footer}>
      <Header title="Application record" />
      <RecordSections log={log} />
      <NotesField log={log} />
      <RecordSheetLinks log={log} />
      <DeleteLogButton log={log} />
    </FormScreen>
  );
}
