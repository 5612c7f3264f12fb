import { Fragment, type ReactNode } from 'react';

import { moveSegmentStart } from '../../services/logs/logTimes';
import { useFormatOptions } from '../app/useFormatOptions';
import { LogTimeField } from '../forms/LogTimeField';
import { Section } from '../ui/Section';
import type { LogFormProps } from './useRecordForm';

export function SegmentFields({
  log,
  form: { values, errors, setValue },
}: LogFormProps): ReactNode {
  const options = useFormatOptions();
  const hasOneSegment = values.segments.length === 1;

  return (
    <Section title="Time" detail={log.timeZone}>
      {values.segments.map((segment, index) => (
        <Fragment key={index}>
          <LogTimeField
            label={hasOneSegment ? 'Start' : `Segment ${index + 1} start`}
            log={log}
            timestamp={segment.start}
            error={errors[`segments.${index}.start`]}
            onChange={(start) =>
              setValue(`segments.${index}`, moveSegmentStart(log, segment, start, options))
            }
          />
          <LogTimeField
            label={hasOneSegment ? 'End' : `Segment ${index + 1} end`}
            log={log}
            timestamp={segment.end ?? segment.start}
            error={errors[`segments.${index}.end`]}
            onChange={(end) => setValue(`segments.${index}.end`, end)}
          />
        </Fragment>
      ))}
    </Section>
  );
}
