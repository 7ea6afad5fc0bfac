import { expect, test } from 'vitest';
import { DAY, findWarnings, HOUR, MINUTE, NOTHING_RECENT, toIso } from '../index';
import { prescription, START } from './ward';

const ago = (span) => ({ at: toIso(START - span) });
const range = { dose: 2, maxDose: 20 };

test.each([
  ['an ordinary dose', {}, []],
  ['another dose', { dose: 9 }, ['dose_differs']],
  ['ten times too much', { dose: 0.7, terms: { dose: 0.07 } }, ['dose_tenfold_high']],
  ['ten times too little', { dose: 0.8 }, ['dose_tenfold_low']],
  ['the top of a tenfold range', { dose: 20, terms: range }, []],
  ['just over a range', { dose: 22, terms: range }, ['dose_out_of_range']],
  ['ten times a dose in the range', { dose: 60, terms: range }, ['dose_tenfold_high']],
  ['another route', { route: 'iv' }, ['route_differs']],
  ['an hour from the prescribed time', { terms: { times: ['09:00', '21:00'] } }, []],
  ['further from it', { terms: { times: ['09:01'] } }, ['far_from_prescribed_time']],
  ['close to it across midnight', { now: START + 16.25 * HOUR, terms: { times: ['23:45'] } }, []],
  [
    'the evening time typed in the morning',
    { plannedAt: toIso(START + 13 * HOUR), terms: { times: ['21:00'] } },
    ['planned_for_another_time'],
  ],
  ['a dose 59 minutes ago', { recent: { lastDose: ago(59 * MINUTE) } }, ['too_soon']],
  ['a dose an hour ago', { recent: { lastDose: ago(HOUR) } }, []],
  [
    'a weekly dose yesterday',
    { recent: { lastDose: ago(DAY) }, terms: { minIntervalHours: 144 } },
    ['too_soon'],
  ],
  ['another open request', { recent: { otherOpen: ago(0) } }, ['other_request_open']],
  ['a fresh rejection', { recent: { lastRejection: ago(MINUTE) } }, ['recently_rejected']],
  ['an old rejection', { recent: { lastRejection: ago(HOUR) } }, []],
  [
    'her own edit today',
    { terms: { editedBy: 'anna', editedAt: toIso(START - 8 * HOUR) } },
    ['edited_by_requester'],
  ],
  [
    'her own edit yesterday',
    { terms: { editedBy: 'anna', editedAt: toIso(START - 8 * HOUR - 1) } },
    [],
  ],
  ['the last day', { terms: { endsOn: '2027-03-01' } }, []],
  ['past the last day', { terms: { endsOn: '2027-02-28' } }, ['prescription_changed']],
])('%s', (_, { terms, recent, now = START, ...prepared }, expected) => {
  const dose = {
    requesterId: 'anna',
    prescription: { ...prescription, ...terms },
    dose: 8,
    route: 'sc',
    plannedAt: toIso(now),
    packs: [],
    ...prepared,
  };
  const circumstances = {
    changed: false,
    recent: { ...NOTHING_RECENT, ...recent },
    timeZone: 'Europe/Amsterdam',
  };
  expect(findWarnings(dose, circumstances, now)).toEqual(expected);
});
