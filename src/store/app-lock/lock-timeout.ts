/** The user can set the wall clock; the monotonic clock can pause while the phone sleeps. */
export type ClockReading = { wallMs: number; monotonicMs: number };

/** Network time corrections move the wall clock by less than this. */
const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

export const readClocks = (): ClockReading => ({
  wallMs: Date.now(),
  monotonicMs: performance.now()
});

/** A wall clock that fell behind the monotonic one was set back, which counts as a timeout. */
export const hasTimeoutElapsed = (
  start: ClockReading,
  end: ClockReading,
  timeoutMs: number
): boolean => {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
};
