import { Fragment, type ReactNode } from 'react';

import type { Log, Segment } from '../../services/logs/logSchema';
import { createLogTimestamp } from '../../services/logs/logTimes';
import { getCalendarDate } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { LogTimeField } from '../forms/LogTimeField';
import { Section } from '../ui/Section';
import type { RecordForm } from './useRecordForm';

export function SegmentFields({
  log,
  form: { values, errors, setValue },
}: {
  log: Log;
  form: RecordForm;
}): ReactNode {
  const options = useFormatOptions();
  const hasOneSegment = values.segments.length === 1;

  /** Moving the start to another day moves the end with it. */
  function moveStart(segment: Segment, start: string): Segment {
    if (segment.end === null || getCalendarDate(start) === getCalendarDate(segment.start)) {
      return { ...segment, start };
    }
    const shiftMs = Date.parse(start) - Date.parse(segment.start);
    return { start, end: createLogTimestamp(log, Date.parse(segment.end) + shiftMs, options) };
  }

  return (
    <Section title="Time" detail={log.timeZone}>
      {values.segments.map((segment, index) => (
        <Fragment key={index}>
          <LogTimeField
            label={hasOneSegment ? 'Start' : `Segment ${index + 1} start`}
            log={log}
            timestamp={segment.start}
            error={errors[`segments.${index}.start`]}
            onChange={(start) => setValue(`segments.${index}`, moveStart(segment, start))}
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
