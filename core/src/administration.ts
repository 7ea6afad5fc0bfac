import { MINUTE } from './limits';

/** A time picker has no seconds, so the whole minute of `approvedAt` is in range. */
export function isGivenAtInRange(givenAt: string, approvedAt: string, now: number): boolean {
  const approvalMinuteStart = Math.floor(Date.parse(approvedAt) / MINUTE) * MINUTE;
  const givenAtMs = Date.parse(givenAt);
  return approvalMinuteStart <= givenAtMs && givenAtMs <= now;
}
