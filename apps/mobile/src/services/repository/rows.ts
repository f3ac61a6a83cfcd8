import { getRecordSchema, type AnyRecord, type ColumnType, type RecordType } from '@linden/shared';

import type { SqlRow, SqlStatement, SqlValue } from './SqlDriver';

/** Quoted, because a field can be named like an SQL keyword. */
export function quoteNames(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

/** A record type's table has its name, and one column for each of its fields. */
export function listColumns(type: RecordType): string[] {
  return Object.keys(getRecordSchema(type).shape);
}

export function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Returns a value that cannot be decoded as it is, for validation to reject. */
function decodeValue(value: string | number, columnType: ColumnType | undefined): unknown {
  if (columnType === 'boolean') return value !== 0;
  try {
    return JSON.parse(String(value));
  } catch {
    return value;
  }
}

/** Does not validate. */
export function decodeRow(
  row: SqlRow,
  columnTypes: Partial<Record<string, ColumnType>>
): AnyRecord {
  const record: AnyRecord = { ...row };
  for (const column in columnTypes) {
    const value = row[column] ?? null;
    if (value !== null) record[column] = decodeValue(value, columnTypes[column]);
  }
  return record;
}

/** records must not be empty. */
export function buildInsert(
  table: string,
  columns: readonly string[],
  records: readonly AnyRecord[]
): Required<SqlStatement> {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const params: SqlValue[] = [];
  for (const record of records) {
    for (const column of columns) params.push(encodeValue(record[column]));
  }
  return {
    sql: `INSERT INTO "${table}" (${quoteNames(columns)})
      VALUES ${records.map(() => rowPlaceholders).join(', ')}`,
    params,
  };
}

/** Not INSERT OR REPLACE, which deletes the existing row and cascades to its children. */
export function buildUpsert(
  table: string,
  columns: readonly string[],
  records: readonly AnyRecord[]
): SqlStatement {
  const { sql, params } = buildInsert(table, columns, records);
  const assignments = columns.map((column) => `"${column}" = excluded."${column}"`);
  return { sql: `${sql} ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`, params };
}
