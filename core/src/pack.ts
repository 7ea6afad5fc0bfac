/// <reference path="./gs1-parser.d.ts" />
import { parseBarcode } from 'gs1-barcode-parser-mod';
import { calendarDate } from './calendar';
import type { Pack } from './contract/requests';

export type PackReading = Omit<Pack, 'match'>;

type Element = [identifier: string, value: string];

const UNREAD: PackReading = { gtin: null, expiry: null, lot: null };
const BARE_GTIN = /^(\d{8}|\d{12,14})$/;
const LOT_OR_SERIAL = /^[!"%-?A-Z_a-z]{1,20}$/;

/** An EAN, UPC or GTIN as 14 digits, or null if its length or check digit is wrong. */
export function toGtin(digits: string): string | null {
  if (!BARE_GTIN.test(digits)) return null;
  const gtin = digits.padStart(14, '0');
  const sum = [...gtin].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
    0
  );
  return sum % 10 === 0 ? gtin : null;
}

function toExpiry(yymmdd: string): string | null {
  if (!/^\d{6}$/.test(yymmdd)) return null;
  const pair = (at: number): number => Number(yymmdd.slice(at, at + 2));
  const year = pair(0) + (pair(0) < 78 ? 2000 : 1900);
  const lastDay = new Date(Date.UTC(year, pair(2), 0)).getUTCDate();
  return calendarDate(year, pair(2), pair(4) || lastDay);
}

function digitalLinkElements(link: string): Element[] {
  const [, path = '', query = ''] =
    /(\/01\/\d+(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:\?([^#]*))?(?:#.*)?$/.exec(link) ?? [];
  return [...path.matchAll(/\/(\d+)\/([^/]+)/g), ...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)].map(
    ([, identifier = '', value = '']) => [identifier, decodeURIComponent(value)]
  );
}

function elementsOf(code: string): Element[] {
  if (BARE_GTIN.test(code)) return [['01', code]];
  try {
    if (/^https?:\/\//i.test(code)) return digitalLinkElements(code);
    return parseBarcode(code).parsedCodeItems.map(({ ai, raw }) => [ai, raw]);
  } catch {
    return [];
  }
}

/** Reads a scanned code. One that is damaged anywhere gives nothing, since no part can be trusted. */
export function readPack(scanned: string): PackReading {
  const elements = elementsOf(
    scanned
      .trim()
      .replace(/^\][A-Za-z]\d/, '')
      .replace(/^\x1d|\x1d$/g, '')
  );
  const values = new Map(elements);
  const [product, date, lot, serial] = ['01', '17', '10', '21'].map((key) => values.get(key));
  const gtin = product === undefined ? undefined : toGtin(product);
  const expiry = date === undefined ? undefined : toExpiry(date);
  const damaged =
    gtin === null ||
    expiry === null ||
    [lot, serial].some((text) => text !== undefined && !LOT_OR_SERIAL.test(text)) ||
    elements.some(([identifier, value]) => values.get(identifier) !== value);
  return damaged ? UNREAD : { gtin: gtin ?? null, expiry: expiry ?? null, lot: lot ?? null };
}

export function comparePack(scanned: string, prescribedBarcode: string | null): Pack {
  const reading = readPack(scanned);
  const prescribed = toGtin(prescribedBarcode ?? '');
  if (!reading.gtin || !prescribed) return { match: 'unknown', ...reading };
  return { match: reading.gtin === prescribed ? 'same' : 'different', ...reading };
}

/** A pack is good through its expiry day. */
export function isExpired(pack: PackReading | null, today: string): boolean {
  return !!pack?.expiry && pack.expiry < today;
}
