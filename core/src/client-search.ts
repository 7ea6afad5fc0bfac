import type { Client } from './contract/clients';

type Identity = Pick<Client, 'initials' | 'birthDate' | 'recordId'>;

/** Text without case, accents, dots or any other punctuation. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Every spelling by which a client can be found. It starts with the initials. */
export function searchKeyOf({ initials, birthDate, recordId }: Identity): string {
  const [year, month, day] = birthDate.split('-');
  return [fold(initials), fold(recordId), `${day}${month}${year}`, `${year}${month}${day}`].join(
    ' '
  );
}

/** For each word of a query, its readings: "5-6" may be part of a record id, or 5 June. */
export function searchWordsOf(query: string): string[][] {
  return query.split(/\s+/).map((word) => [fold(word), fold(word.replace(/\b\d\b/g, '0$&'))]);
}

/** Finds a client by initials, birth date (day first or year first), record id, or several. */
export function matchesClient(client: Identity, query: string): boolean {
  const key = searchKeyOf(client);
  return searchWordsOf(query).every((readings) =>
    readings.some((reading) => key.includes(reading))
  );
}

/** Marks each client who shares initials or a birth date with another in the list. */
export function markLookAlikes<T extends Identity>(clients: T[]): (T & { lookAlike: boolean })[] {
  const traits = clients.map(({ initials, birthDate }) => [fold(initials), birthDate]);
  const counts = new Map<string, number>();
  for (const trait of traits.flat()) counts.set(trait, (counts.get(trait) ?? 0) + 1);
  return clients.map((client, index) => ({
    ...client,
    lookAlike: !!traits[index]?.some((trait) => counts.get(trait) !== 1),
  }));
}
