import { floorToMinute } from './calendar';
import type { CheckRequest, Recent } from './contract/requests';
import type { RequestState } from './dispatch/state';
import { TIMING } from './limits';

export function isUnrecordedApproval({
  status,
  administration,
}: Pick<CheckRequest, 'status' | 'administration'>): boolean {
  return status === 'approved' && !administration;
}

/** Returns another request's dose if it was approved or given while `request`'s approval was valid. */
export function findLaterDose(request: RequestState, { lastDose }: Recent): Recent['lastDose'] {
  if (!isUnrecordedApproval(request) || !request.resolvedAt || !lastDose) return null;
  const doseTime = Date.parse(lastDose.at);
  const validFrom = Date.parse(request.resolvedAt);
  const validUntil = Date.parse(request.deadlineAt) + TIMING.approvalValidity;
  return validFrom < doseTime && doseTime < validUntil ? lastDose : null;
}

/** A time picker has no seconds, so the whole minute of `approvedAt` is in range. */
export function isGivenAtInRange(givenAt: string, approvedAt: string, now: number): boolean {
  const approvalMinuteStart = floorToMinute(Date.parse(approvedAt));
  const givenAtMs = Date.parse(givenAt);
  return approvalMinuteStart <= givenAtMs && givenAtMs <= now;
}
