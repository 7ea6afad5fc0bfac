/**
 * Returns a function that gives the elapsed milliseconds. performance.now() stops while a phone
 * sleeps and Date.now() can be set back, so the larger of the two intervals is used.
 */
export function startStopwatch(): () => number {
  const monotonicStart = performance.now();
  const wallClockStart = Date.now();
  return () => Math.max(performance.now() - monotonicStart, Date.now() - wallClockStart);
}
