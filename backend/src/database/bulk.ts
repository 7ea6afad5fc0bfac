import { getTableColumns, getTableName, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

// Any number of rows travels as one JSON parameter, so one prepared statement serves them all.

export function columnsOf(fields: readonly string[]): string {
  return fields.map(toSnakeCase).join();
}

/** SQL that reads parameter $1 as a table named `given`. */
export function givenRows(table: Table, fields: readonly string[]): string {
  const columns = getTableColumns(table);
  return `json_to_recordset($1) as given (${fields.map((field) => `"${field}" ${columns[field]?.getSQLType()}`).join()})`;
}

/** SQL that inserts the rows in parameter $1, which must give every column that is not generated. */
export function insertGivenRows(table: Table): string {
  const fields = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([field]) => field);
  return `insert into ${getTableName(table)} (${columnsOf(fields)}) select * from ${givenRows(table, fields)}`;
}
