import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountAsTyped,
  formatAmount,
  formatDose,
  isRefusalCode,
  isSameUnit,
  knownUnit,
  readDose,
} from '../index';

const seeded = { seed: Number(process.env.SEED ?? 1), numRuns: 5000 };

test.each([
  ['14,5', 14.5],
  ['2.5', 2.5],
  ['.5', 0.5],
  [' 8 ', 8],
  ['0,125', 0.125],
  ['0.0625', 0.0625],
  ['5000', 5000],
  ['1,2500', 1.25],
  ['1234,567', 1234.567],
])('%s reads as %d', (text, value) => {
  expect(readDose(text)).toEqual({ value });
});

test.each([
  ['', 'required'],
  ['1/2', 'dose_fraction'],
  ['½', 'dose_fraction'],
  ['1e3', 'dose_not_a_number'],
  ['5 mg', 'dose_has_unit'],
  ['-1', 'dose_not_positive'],
  ['0', 'dose_not_positive'],
  ['0,00001', 'dose_too_precise'],
  ['1.00000000000000000001', 'dose_too_precise'],
  ['1 0', 'dose_not_a_number'],
  ['1.000,5', 'dose_not_a_number'],
  ['5,', 'dose_not_a_number'],
  ['999999999', 'dose_too_large'],
])('"%s" is refused as %s', (text, problem) => {
  expect(readDose(text)).toEqual({ problem });
});

test('text with two readings gives both and picks neither', () => {
  expect(readDose('5.000')).toEqual({ problem: 'dose_ambiguous', readings: [5, 5000] });
  expect(readDose('1,250')).toEqual({ problem: 'dose_ambiguous', readings: [1.25, 1250] });
});

test('amounts are not grouped or rounded, and risky units are spelled out', () => {
  expect([5000, 0.0625].map((value) => formatAmount(value, 'nl'))).toEqual(['5000', '0,0625']);
  expect(formatDose({ dose: 25, unit: 'µg' }, 'nl')).toBe('25 microgram');
  expect(formatDose({ dose: 25, unit: 'mcg/uur' }, 'nl')).toBe('25 microgram/uur');
  expect(formatDose({ dose: 4, maxDose: 10, unit: 'I.E.' }, 'nl')).toBe('4 tot 10 eenheden');
  expect(formatDose({ dose: 1, unit: 'IU' }, 'en')).toBe('1 unit');
});

test('spellings of one unit match, and micrograms never match milligrams', () => {
  expect(isSameUnit('IE', 'eenheden')).toBe(true);
  expect(isSameUnit('µg', 'mg')).toBe(false);
  expect(knownUnit('µg'.toUpperCase())).toBeUndefined();
});

test('every dose survives being put back in a field', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999 }),
      fc.constantFrom('nl', 'en'),
      (steps, language) => {
        expect(readDose(amountAsTyped(steps / 10_000, language))).toEqual({
          value: steps / 10_000,
        });
      }
    ),
    seeded
  );
});

test('any text gives exactly the number typed, or a named cause', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0015,. e-/') })
  );
  fc.assert(
    fc.property(text, (typed) => {
      const reading = readDose(typed);
      if ('value' in reading) expect(reading.value).toBe(Number(typed.replace(',', '.')));
      else expect(isRefusalCode(reading.problem)).toBe(true);
    }),
    seeded
  );
});
