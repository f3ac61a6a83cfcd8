import {
  SLICE_SIZE,
  type AnyRecord,
  type Conversion,
  type RawRecordLists,
  type SliceReporter,
  type Upgrade,
} from '@linden/shared';

import { DamagedDatabaseError } from '../Repository';
import { buildInsert, decodeRow, quoteNames } from '../rows';
import type { SqlConnection, SqlRow } from '../SqlDriver';
import type { TableDefinition } from './Migration';

export async function forEachRowSlice(
  connection: SqlConnection,
  table: string,
  reportSlice: SliceReporter,
  processRows: (rows: SqlRow[]) => Promise<unknown>
): Promise<void> {
  const sql = `SELECT rowid, * FROM "${table}" WHERE rowid > ? ORDER BY rowid LIMIT ${SLICE_SIZE}`;
  let rows = await connection.query({ sql, params: [0] });
  while (rows.length > 0) {
    await processRows(rows);
    await reportSlice(rows.length);
    rows = await connection.query({ sql, params: [Number(rows.at(-1)?.rowid)] });
  }
}

async function readLookup(connection: SqlConnection, upgrade: Upgrade): Promise<RawRecordLists> {
  const lookup: RawRecordLists = {};
  for (const type of upgrade.lookupTypes) {
    const rows = await connection.query({ sql: `SELECT * FROM "${type}"` });
    lookup[type] = rows.map((row) => decodeRow(row, upgrade.previousColumnTypes[type] ?? {}));
  }
  return lookup;
}

/**
 * Creates or replaces the tables, and drops those of the types that the upgrade removes. A table
 * is filled by its type's conversion, or else with the rows of the table that it replaces.
 */
export async function rebuildTables(
  connection: SqlConnection,
  tables: Record<string, TableDefinition>,
  upgrade: Upgrade,
  reportSlice: SliceReporter
): Promise<void> {
  const executeSql = (sql: string) => connection.query({ sql });
  const lookup = await readLookup(connection, upgrade);

  function convertRecord(conversion: Conversion, record: AnyRecord): AnyRecord[] {
    try {
      return [conversion.convert(record, lookup)].flat() as AnyRecord[];
    } catch (error) {
      // A retry would fail again, whereas a rescue skips the row.
      throw new DamagedDatabaseError(
        `A ${conversion.from} row cannot be converted: ${String(error)}`
      );
    }
  }

  async function fillTable(type: string, table: string): Promise<void> {
    const conversion = upgrade.conversions[type];
    const columnTypes = upgrade.previousColumnTypes[conversion?.from ?? type];
    if (!columnTypes) return;

    const columnInfo = await executeSql(`PRAGMA table_info("${table}")`);
    const columns = columnInfo.map(({ name }) => String(name));
    if (!conversion) {
      await executeSql(`INSERT INTO "${table}" SELECT ${quoteNames(columns)} FROM "${type}"`);
      return;
    }
    await forEachRowSlice(connection, conversion.from, reportSlice, async (rows) => {
      const records = rows.flatMap((row) => convertRecord(conversion, decodeRow(row, columnTypes)));
      if (records.length > 0) await connection.query(buildInsert(table, columns, records));
    });
  }

  // Every new table is filled first, because a conversion can read any old one.
  for (const [type, { columns }] of Object.entries(tables)) {
    await executeSql(`CREATE TABLE "new_${type}" (${columns}) STRICT`);
    await fillTable(type, `new_${type}`);
  }
  for (const type of Object.keys(upgrade.previousColumnTypes)) {
    if (type in tables || upgrade.conversions[type] === null)
      await executeSql(`DROP TABLE "${type}"`);
  }
  for (const [type, { indexes = {} }] of Object.entries(tables)) {
    await executeSql(`ALTER TABLE "new_${type}" RENAME TO "${type}"`);
    for (const [name, definition] of Object.entries(indexes)) {
      await executeSql(`CREATE INDEX ${name} ON "${type}" ${definition}`);
    }
  }
}
