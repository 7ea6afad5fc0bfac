import { expect, test } from 'vitest';
import { emailSchema, markLookAlikes, matchesClient, phoneSchema, readTimes } from '../index';

const client = { initials: 'É.v.D.', birthDate: '1938-06-05', recordId: 'ECD-1042' };

test.each([
  'evd',
  'E.V.D',
  'e v d',
  '5-6-1938',
  '05/06/1938',
  '1938-06-05',
  '5-6',
  'ecd1042',
  'evd 1938',
  '',
])('"%s" finds the client', (query) => {
  expect(matchesClient(client, query)).toBe(true);
});

test.each(['evb', '6-5-1938', 'evd 1940'])('"%s" does not', (query) => {
  expect(matchesClient(client, query)).toBe(false);
});

test('clients with the same initials or birth date are marked', () => {
  const others = [
    { initials: 'EVD', birthDate: '1950-01-01' },
    { initials: 'A.', birthDate: '1938-06-05' },
    { initials: 'B.', birthDate: '1960-01-01' },
  ];
  expect(markLookAlikes([client, ...others]).map(({ lookAlike }) => lookAlike)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test.each([
  ['8:00, 17.30 en 22u', ['08:00', '17:30', '22:00']],
  ['8 en 20 uur', ['08:00', '20:00']],
  ['08:00:00; 8:00 PM', ['08:00', '20:00']],
  ['', []],
  ['8,15', null],
  ['2', null],
  ['25:00', null],
  ['ochtend', null],
])('times "%s"', (text, times) => {
  expect(readTimes(text)).toEqual(times);
});

test('phone numbers and addresses are taken as people paste them', () => {
  expect(phoneSchema.parse('+31 (0)6 1234-5678')).toBe('+31612345678');
  expect(phoneSchema.parse('\u202a(020) 123 45 67\u202c')).toBe('0201234567');
  expect(phoneSchema.safeParse('06;ext=1').success).toBe(false);
  expect(emailSchema.parse(' Anna@Example.ORG ')).toBe('anna@example.org');
});
