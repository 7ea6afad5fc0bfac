import fc from 'fast-check';
import { expect, test } from 'vitest';
import { comparePack, isExpired, readPack, toGtin } from '../index';

const GTIN = '08712345678906';
const UNREAD = { gtin: null, expiry: null, lot: null };

test.each([
  ['8712345678906', {}],
  [']E08712345678906\r\n', {}],
  [`]d201${GTIN}1728063010A(1)\x1d21XYZ`, { expiry: '2028-06-30', lot: 'A(1)' }],
  [`\x1d01${GTIN}21XYZ\x1d71012345\x1d17280200\x1d`, { expiry: '2028-02-29' }],
  [`(01)${GTIN}(15)270101(10)L7`, { lot: 'L7' }],
  [
    `https://example.org/x/01/${GTIN}/10/A%2F7?utm=1&17=270315`,
    { expiry: '2027-03-15', lot: 'A/7' },
  ],
])('reads %j', (code, rest) => {
  expect(readPack(code)).toEqual({ ...UNREAD, gtin: GTIN, ...rest });
});

test.each([
  ['a wrong check digit', '8712345678907'],
  ['31 November', `01${GTIN}17271131`],
  ['month 13', `01${GTIN}17271300`],
  ['an overlong lot', `01${GTIN}10${'A'.repeat(21)}`],
  ['two expiry dates', `01${GTIN}1720010117300101`],
  ['a link to no product', 'https://example.org/leaflet'],
  ['another standard', '+A123BJC5D6E71G'],
])('%s cannot be compared', (_, code) => {
  expect(comparePack(code, GTIN)).toEqual({ match: 'unknown', ...UNREAD });
});

test('day 00 matches its EAN and is good through the end of the month', () => {
  const pack = comparePack('(01)08712345678906(17)270100', '8712345678906');
  expect(pack).toMatchObject({ match: 'same', expiry: '2027-01-31' });
  expect([isExpired(pack, '2027-01-31'), isExpired(pack, '2027-02-01')]).toEqual([false, true]);
});

test('another product differs, unless the prescription names none', () => {
  expect(comparePack('8712345678913', GTIN).match).toBe('different');
  expect(comparePack('8712345678913', null).match).toBe('unknown');
});

test('no scan makes it throw, hang or give an invalid product', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      `01${GTIN}`,
      '17',
      '10',
      '(',
      ')',
      '\x1d',
      ']d2',
      'https://a/01/',
      '%',
      '/',
      '?'
    ),
    fc.nat(999_999).map(String),
    fc.string({ unit: 'binary', maxLength: 3 })
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const { gtin } = readPack(pieces.join(''));
      expect(gtin && toGtin(gtin)).toBe(gtin);
    }),
    { seed: Number(process.env.SEED ?? 1), numRuns: 20_000 }
  );
});
