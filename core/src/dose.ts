import type { Language } from './contract/fields';
import { LIMITS } from './limits';
import type { RefusalCode } from './refusal';

export type DoseReading =
  { value: number } | { problem: RefusalCode; readings?: readonly [number, number] };

/** Why a number cannot be a dose, or null. */
export function doseProblem(value: number): RefusalCode | null {
  if (!(value > 0)) return 'dose_not_positive';
  if (value > LIMITS.dose) return 'dose_too_large';
  return Number(value.toFixed(LIMITS.doseDecimals)) === value ? null : 'dose_too_precise';
}

/** Reads a typed dose the same way in both languages. It never guesses and never rounds. */
export function readDose(typed: string): DoseReading {
  const text = typed.trim();
  if (text === '') return { problem: 'required' };
  if (/^[-−–]\s*[\d.,]/.test(text)) return { problem: 'dose_not_positive' };
  if (/\d\s*[/⁄]\s*\d|[¼-¾⅐-⅞]/.test(text)) return { problem: 'dose_fraction' };
  if (/^[\d.,]+\s*[a-zµμ][^\d]*$/i.test(text)) return { problem: 'dose_has_unit' };
  if (!/^(\d+|\d*[.,]\d+)$/.test(text)) return { problem: 'dose_not_a_number' };

  const [whole = '', decimals = ''] = text.split(/[.,]/);
  const value = Number(`${whole}.${decimals}`);
  if (/^[1-9]\d{0,2}$/.test(whole) && decimals.length === 3) {
    return { problem: 'dose_ambiguous', readings: [value, Number(whole + decimals)] };
  }
  // Judged on the digits, because a float drops the ones that it cannot hold.
  if (/[1-9]/.test(decimals.slice(LIMITS.doseDecimals))) return { problem: 'dose_too_precise' };
  const problem = doseProblem(value);
  return problem ? { problem } : { value };
}

/** Not Intl, which groups thousands with a dot in Dutch and rounds to three decimals. */
export function formatAmount(value: number, language: Language): string {
  return language === 'nl' ? String(value).replace('.', ',') : String(value);
}

/** A stored amount as text for a field. A fourth decimal keeps 1.125 from reading as 1125. */
export function amountAsTyped(value: number, language: Language): string {
  const text = formatAmount(value, language);
  return 'readings' in readDose(text) ? `${text}0` : text;
}
