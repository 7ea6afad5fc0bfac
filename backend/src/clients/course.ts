import { fold, type Terms } from '@duovink/core';
import { randomUUID } from 'node:crypto';

type Earlier = Pick<Terms, 'medicineName' | 'times'> & { courseId: string; editedAt: string };

/**
 * The course for a new prescription. It continues that of a stopped one for the same medicine, so
 * that a changed dose does not hide the dose that was given ten minutes ago.
 */
export function courseFor(terms: Terms, stopped: Earlier[], taken: Set<string>): string {
  const sameTimes = (earlier: Earlier): number =>
    Number(earlier.times.join() === terms.times.join());
  const [predecessor] = stopped
    .filter(
      ({ courseId, medicineName }) =>
        !taken.has(courseId) && fold(medicineName) === fold(terms.medicineName)
    )
    .sort((a, b) => sameTimes(b) - sameTimes(a) || b.editedAt.localeCompare(a.editedAt));
  return predecessor?.courseId ?? randomUUID();
}
