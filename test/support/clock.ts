import { act } from '@testing-library/react-native';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

import { DOUBLE_TAP_COOLDOWN_MS } from '../../src/components/ui/useExclusiveAction';

/** The fake clock's value at the start of each test. */
export const TEST_START_TIME = new Date('2026-06-11T10:00:00Z');

/** React runs effects when `act` exits, so each chained effect and timer needs another pass. */
const FLUSH_PASS_COUNT = 4;

/** Runs pending promises, effects and timers for the interval between two deliberate taps. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_COOLDOWN_MS / FLUSH_PASS_COUNT));
  }
}

/** Calls `emitEvent`, such as a fake device's `emitForeground`, and lets the app respond. */
export async function dispatchEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await flushUpdates();
}

export async function advanceClock(duration: Duration) {
  await act(async () => jest.advanceTimersByTime(milliseconds(duration)));
}
