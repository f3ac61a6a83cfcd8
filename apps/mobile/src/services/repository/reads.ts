import {
  createRecordLists,
  createSliceReporter,
  getDeclaration,
  isValidField,
  SLICE_SIZE,
  tryParseRecord,
  type AnyRecord,
  type ProgressListener,
  type RecordMap,
  type RecordType,
} from '@linden/shared';

import { buildFilterConditions, joinConditions, type SqlCondition } from './conditions';
import {
  DamagedDatabaseError,
  UnreadableRecordError,
  type Page,
  type PageRequest,
  type Snapshot,
} from './Repository';
import { decodeRow, quoteNames } from './rows';
import type { SqlConnection, SqlRow, SqlValue } from './SqlDriver';

interface RowRange {
  conditions?: readonly SqlCondition[];
  direction: 'ASC' | 'DESC';
  /** Rows start after this position. */
  cursor?: string | null;
  limit?: number;
}

const NO_LIMIT = -1;

function listSortColumns(type: RecordType): string[] {
  const { order, key } = getDeclaration(type);
  return [...order, key];
}

function createCursor(type: RecordType, row: SqlRow): string {
  return JSON.stringify(listSortColumns(type).map((column) => row[column]));
}

/** SQLite reads a zeroed last overflow page without an error. No valid text contains NUL. */
function buildZeroByteTest(type: RecordType): string {
  const tests = getDeclaration(type).writingFields.map(
    (field) => `instr(CAST("${field}" AS BLOB), x'00')`
  );
  return tests.join(' OR ') || 'FALSE';
}

async function selectRows(
  connection: SqlConnection,
  type: RecordType,
  { conditions = [], direction, cursor, limit = NO_LIMIT }: RowRange
): Promise<SqlRow[]> {
  const sortColumns = listSortColumns(type);
  const cursorConditions: SqlCondition[] = [];
  if (cursor) {
    const placeholders = sortColumns.map(() => '?').join(', ');
    cursorConditions.push({
      sql: `(${quoteNames(sortColumns)}) ${direction === 'ASC' ? '>' : '<'} (${placeholders})`,
      params: JSON.parse(cursor) as SqlValue[],
    });
  }
  const predicate = joinConditions([...cursorConditions, ...conditions]);
  const ordering = sortColumns.map((column) => `"${column}" ${direction}`).join(', ');
  const rows = await connection.query({
    sql: `SELECT *, ${buildZeroByteTest(type)} AS hasZeroByte FROM "${type}"
      WHERE ${predicate.sql} ORDER BY ${ordering} LIMIT ?`,
    params: [...predicate.params, limit],
  });
  if (rows.some((row) => row.hasZeroByte)) {
    throw new DamagedDatabaseError(`A text in table ${type} contains a zero byte`);
  }
  return rows;
}

function parseRow<Type extends RecordType>(type: Type, row: SqlRow): RecordMap[Type] | null {
  return tryParseRecord(type, decodeRow(row, getDeclaration(type).columnTypes));
}

export async function getRecord<Type extends RecordType>(
  connection: SqlConnection,
  type: Type,
  key: string
): Promise<RecordMap[Type] | null> {
  const conditions = buildFilterConditions({ [getDeclaration(type).key]: key });
  const [row] = await selectRows(connection, type, { conditions, direction: 'ASC' });
  if (!row) return null;
  const record = parseRow(type, row);
  if (!record) throw new UnreadableRecordError(`Row ${key} of table ${type} fails validation`);
  return record;
}

export async function listRecords<Type extends RecordType>(
  connection: SqlConnection,
  type: Type,
  conditions: readonly SqlCondition[]
): Promise<RecordMap[Type][]> {
  const rows = await selectRows(connection, type, { conditions, direction: 'ASC' });
  return rows.map((row) => parseRow(type, row)).filter((record) => record !== null);
}

/** Reads one page by keyset, newest first. Queries again when invalid rows leave the page short. */
export async function listRecordPage<Type extends RecordType>(
  connection: SqlConnection,
  type: Type,
  { cursor, limit }: PageRequest,
  conditions: readonly SqlCondition[]
): Promise<Page<RecordMap[Type]>> {
  // The extra row shows whether another page follows.
  const range = { conditions, direction: 'DESC', cursor, limit: limit + 1 } satisfies RowRange;
  const items: RecordMap[Type][] = [];
  let rows: SqlRow[];
  do {
    rows = await selectRows(connection, type, range);
    for (const row of rows) {
      const record = parseRow(type, row);
      if (record) {
        if (items.length === limit) return { items, nextCursor: range.cursor };
        items.push(record);
      }
      range.cursor = createCursor(type, row);
    }
  } while (rows.length > limit);
  return { items, nextCursor: null };
}

export async function countRows(
  connection: SqlConnection,
  type: RecordType,
  conditions: readonly SqlCondition[] = [],
  maxCount = NO_LIMIT
): Promise<number> {
  const { sql, params } = joinConditions(conditions);
  const [row] = await connection.query({
    sql: `SELECT count(*) AS count FROM (SELECT 1 FROM "${type}" WHERE ${sql} LIMIT ?)`,
    params: [...params, maxCount],
  });
  return Number(row?.count);
}

export async function listStoredTypes<Type extends RecordType>(
  connection: SqlConnection,
  types: readonly Type[]
): Promise<Type[]> {
  // An index could answer for a table whose own root page is damaged.
  const columns = types.map((type) => `EXISTS (SELECT 1 FROM "${type}" NOT INDEXED) AS "${type}"`);
  const [row] = await connection.query({ sql: `SELECT ${columns.join(', ')}` });
  return types.filter((type) => row?.[type]);
}

/** Omits a group in which one of the fields is invalid. */
export async function countRowsByFields(
  connection: SqlConnection,
  type: RecordType,
  fields: readonly string[],
  conditions: readonly SqlCondition[]
): Promise<AnyRecord[]> {
  const { columnTypes } = getDeclaration(type);
  const { sql, params } = joinConditions(conditions);
  const columns = quoteNames(fields);
  const rows = await connection.query({
    sql: `SELECT ${columns}, count(*) AS count FROM "${type}" WHERE ${sql}
      GROUP BY ${columns} ORDER BY ${columns}`,
    params,
  });
  return rows
    .map((row) => decodeRow(row, columnTypes))
    .filter((group) => fields.every((field) => isValidField(type, field, group[field])));
}

/** Reads every row of the types in slices, oldest first. The caller must exclude writes. */
export async function readSnapshot(
  connection: SqlConnection,
  types: readonly RecordType[],
  onProgress?: ProgressListener
): Promise<Snapshot> {
  const rowCounts = await Promise.all(types.map((type) => countRows(connection, type)));
  const totalCount = rowCounts.reduce((sum, count) => sum + count, 0);
  const reportSlice = createSliceReporter(totalCount, onProgress);
  const snapshot: Snapshot = { records: createRecordLists(), invalidRows: [] };

  for (const type of types) {
    const { columnTypes } = getDeclaration(type);
    const records: AnyRecord[] = snapshot.records[type];
    let cursor: string | null = null;
    do {
      const rows = await selectRows(connection, type, {
        direction: 'ASC',
        cursor,
        limit: SLICE_SIZE,
      });
      for (const row of rows) {
        const fields = decodeRow(row, columnTypes);
        const record = tryParseRecord(type, fields);
        if (record) records.push(record);
        else snapshot.invalidRows.push({ type, fields });
      }
      await reportSlice(rows.length);
      const lastRow = rows[SLICE_SIZE - 1];
      cursor = lastRow ? createCursor(type, lastRow) : null;
    } while (cursor);
  }
  return snapshot;
}
