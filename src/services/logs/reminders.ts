import { millisecondsInHour } from 'date-fns/constants';

import { formatCount } from '../../utils/text';
import type { Services } from '../createServices';
import type { Reminder } from '../device/ReminderService';
import { loadActiveLog } from './activeLog';
import { getLogTitle } from './describeLog';
import type { Log } from './logSchema';
import { getStartTime } from './logTimes';

/** iOS keeps at most 64 pending requests. Each launch and foreground schedules the next 48. */
const SCHEDULED_REMINDER_COUNT = 48;

function getNextReminderHour(startMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - startMs) / millisecondsInHour)) + 1;
}

export function getNextReminderTime(log: Log, nowMs: number): Date {
  const startMs = Date.parse(getStartTime(log));
  return new Date(startMs + getNextReminderHour(startMs, nowMs) * millisecondsInHour);
}

function listReminders(log: Log): Reminder[] {
  const startMs = Date.parse(getStartTime(log));
  const firstHour = getNextReminderHour(startMs, Date.now());
  return Array.from({ length: SCHEDULED_REMINDER_COUNT }, (_, index) => ({
    logId: log.id,
    triggerAt: new Date(startMs + (firstHour + index) * millisecondsInHour),
    title: `${getLogTitle(log)} is still open`,
    body: `Started ${formatCount(firstHour + index, 'hour')} ago. Check the wind, or finish the log.`,
  }));
}

/** Makes the pending reminders match the active log, and refreshes the permission status. */
export async function syncReminders(services: Services): Promise<void> {
  const { reminders } = services.device;
  const activeLog = await loadActiveLog(services);
  const result = await reminders.replaceReminders(activeLog ? listReminders(activeLog) : []);
  const isDenied = (await reminders.getPermissionStatus()) === 'denied';
  services.reminderStatus.setState(activeLog && isDenied ? 'denied' : result.kind, true);
}
