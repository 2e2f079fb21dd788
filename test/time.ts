import {act} from '@testing-library/react-native';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Covers the longest chain of undelayed requests: quote, sources, summary. */
const FLUSH_STEP_COUNT = 8;
const FLUSH_STEP_MS = 2;
const MAX_ADVANCE_STEP_MS = 1_000;

/** React renders only when an `act` scope ends, so timers advance in steps. */
async function advanceOneStep(stepMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

/** Completes undelayed requests and the renders that follow from them. */
export async function flushUpdates(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceOneStep(FLUSH_STEP_MS);
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsed = 0; elapsed < durationMs; elapsed += MAX_ADVANCE_STEP_MS) {
    await advanceOneStep(Math.min(MAX_ADVANCE_STEP_MS, durationMs - elapsed));
  }
  await flushUpdates();
}
