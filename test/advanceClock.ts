/** Moves `Date.now` without running timers, until `jest.restoreAllMocks`. */
export function advanceClock(durationMs: number): void {
  const nowMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}
