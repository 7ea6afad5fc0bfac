import { expect, test } from 'vitest';
import { HOUR, isOnShift, rosterGaps, toSpan } from '../index';

const span = (startsAt, endsAt) => ({ startsAt, endsAt });

test('a night shift across the autumn clock change lasts nine hours and has no gap', () => {
  const shift = toSpan({
    startsAt: '2027-10-30T23:00:00+02:00',
    endsAt: '2027-10-31T07:00:00+01:00',
  });
  const covers = (time) => isOnShift({ shifts: [shift] }, Date.parse(`2027-10-31T${time}`));
  expect(shift.endsAt - shift.startsAt).toBe(9 * HOUR);
  expect(['02:30+02:00', '02:30+01:00', '06:30+01:00', '07:00+01:00'].map(covers)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('gaps are what overlapping, touching and outlying shifts leave open', () => {
  const shifts = [span(40, 50), span(0, 20), span(12, 15), span(20, 30), span(120, 130)];
  expect(rosterGaps(shifts, span(10, 100))).toEqual([span(30, 40), span(50, 100)]);
  expect(rosterGaps([span(0, 200)], span(10, 100))).toEqual([]);
});
