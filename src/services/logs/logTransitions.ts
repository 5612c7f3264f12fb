/** Each transition returns its argument if the log is in another state, so a repeat is harmless. */
import { createTimestamp } from '../../utils/timestamps';
import { sumCurrentMixLoads } from '../loads/loadProgress';
import { isActiveLog, type Log, type Segment } from './logSchema';

function closeSegments(segments: readonly Segment[], timestamp: string): Segment[] {
  // If the clock was set back, the segment ends where it started.
  return segments.map(({ start, end }) => ({
    start,
    end: end ?? (Date.parse(timestamp) < Date.parse(start) ? start : timestamp),
  }));
}

export function startTimer(log: Log): Log {
  if (log.status !== 'draft') return log;
  return { ...log, status: 'running', segments: [{ start: createTimestamp(), end: null }] };
}

export function pauseTimer(log: Log): Log {
  if (log.status !== 'running') return log;
  return { ...log, status: 'paused', segments: closeSegments(log.segments, createTimestamp()) };
}

export function resumeTimer(log: Log): Log {
  if (log.status !== 'paused') return log;
  return {
    ...log,
    status: 'running',
    segments: [...log.segments, { start: createTimestamp(), end: null }],
  };
}

export function finishTimer(log: Log, timestamp = createTimestamp()): Log {
  if (!isActiveLog(log)) return log;
  return {
    ...log,
    status: 'finished',
    segments: closeSegments(log.segments, timestamp),
    loadProgress: null,
    mixedLoads: log.loadProgress && sumCurrentMixLoads(log.loadProgress),
  };
}
