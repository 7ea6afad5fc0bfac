import { readSheet } from 'read-excel-file/node';

/** An export's rows, each by column title. */
export async function rowsOf(file) {
  const [titles, ...rows] = await readSheet(typeof file === 'string' ? file : Buffer.from(file));
  return rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
}
