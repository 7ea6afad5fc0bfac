import { DAY } from '@duovink/core';
import escapeXml from 'escape-html';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

// An xlsx file, since Excel reads a CSV's text as formulas, dates and numbers. It is written
// here because the xlsx libraries hold all rows in memory, or ignore a slow reader.

/** A Date is shown as its UTC fields, so pass the wall time. */
export type Cell = string | number | Date | null | undefined;

export interface Column {
  title: string;
  width: number;
  format?: keyof typeof STYLES;
}

const STYLES = { plain: 0, heading: 1, text: 2, date: 3, moment: 4 };
const EXCEL_DAY_OF_1970 = 25_569;
const OPEN_XML = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
const RELATION = `${OPEN_XML}/officeDocument/2006/relationships`;

function relations(targets: Record<string, string>): string {
  const items = Object.entries(targets).map(
    ([type, target]) => `<Relationship Id="${type}" Type="${RELATION}/${type}" Target="${target}"/>`
  );
  return `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">${items.join('')}</Relationships>`;
}

const partType = (path: string, type: string): string =>
  `<Override PartName="/xl/${path}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
const style = (format: number, font = 0): string =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${partType('workbook', 'sheet.main')}${partType('worksheets/sheet1', 'worksheet')}${partType('styles', 'styles')}</Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({
    worksheet: 'worksheets/sheet1.xml',
    styles: 'styles.xml',
  }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets><sheet name="Duovink" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <numFmts count="2"><numFmt numFmtId="164" formatCode="dd\\-mm\\-yyyy"/><numFmt numFmtId="165" formatCode="dd\\-mm\\-yyyy\\ hh:mm:ss"/></numFmts>
    <fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="5">${style(0)}${style(0, 1)}${style(49)}${style(164)}${style(165)}</cellXfs></styleSheet>`,
};

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

function cellXml(cell: Cell, address: string, format: Column['format'] = 'plain'): string {
  if (cell === null || cell === undefined || cell === '') return '';
  const start = `<c r="${address}" s="${STYLES[format]}"`;
  // Excel would read _x0041_ as an escape.
  if (typeof cell === 'string')
    return `${start} t="inlineStr"><is><t>${escapeXml(cell).replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_')}</t></is></c>`;
  return `${start}><v>${cell instanceof Date ? cell.getTime() / DAY + EXCEL_DAY_OF_1970 : cell}</v></c>`;
}

async function* sheetXml(
  columns: Column[],
  batches: AsyncIterable<Cell[][]> | Cell[][][]
): AsyncGenerator<string> {
  let number = 0;
  const rowXml = (cells: Cell[], format?: Column['format']): string =>
    `<row r="${++number}">${cells.map((cell, index) => cellXml(cell, columnName(index) + number, format ?? columns[index]?.format)).join('')}</row>`;
  const widths = columns.map(
    ({ width, format = 'plain' }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${STYLES[format]}" customWidth="1"/>`
  );

  yield `${DECLARATION}<worksheet ${MAIN}><cols>${widths.join('')}</cols><sheetData>${rowXml(
    columns.map(({ title }) => title),
    'heading'
  )}`;
  for await (const rows of batches) yield rows.map((cells) => rowXml(cells)).join('');
  yield '</sheetData></worksheet>';
}

/** Asks for the next batch of rows only when the reader has taken the last. */
export function writeSpreadsheet(
  columns: Column[],
  batches: AsyncIterable<Cell[][]> | Cell[][][]
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const sheet = Readable.from(sheetXml(columns, batches), { objectMode: false });
  // A failure cuts the download off, so that half a history never opens as a whole one.
  sheet.on('error', (error) => output.destroy(error));
  output.on('close', () => sheet.destroy());
  for (const [path, xml] of Object.entries(FIXED_PARTS))
    zip.addBuffer(Buffer.from(DECLARATION + xml), path);
  zip.addReadStream(sheet, 'xl/worksheets/sheet1.xml');
  zip.end();
  return output;
}
