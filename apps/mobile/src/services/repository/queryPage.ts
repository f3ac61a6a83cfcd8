import type { Page, PageRequest } from './Repository';
import type { SqlDriver, SqlStatement, SqlValue } from './SqlDriver';
import { buildSelectSql, decodeRow, type Table } from './tables';

export type SqlCondition = Required<SqlStatement>;

function buildPageQuery<Item>(
  table: Table<Item>,
  { cursor, limit }: PageRequest,
  filters: SqlCondition[]
): SqlStatement {
  const { sortColumn, keyColumn } = table;
  const conditions = [...filters];
  if (cursor !== null) {
    conditions.push({
      sql: `(${sortColumn}, ${keyColumn}) < (?, ?)`,
      params: JSON.parse(cursor) as SqlValue[],
    });
  }
  const predicate = conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE';
  return {
    sql: `${buildSelectSql(table)} WHERE ${predicate}
      ORDER BY ${sortColumn} DESC, ${keyColumn} DESC LIMIT ?`,
    // The extra row shows whether another page follows.
    params: [...conditions.flatMap(({ params }) => params), limit + 1],
  };
}

/** Reads one page by keyset, newest first. Queries again when invalid rows leave the page short. */
export async function queryPage<Item>(
  driver: SqlDriver,
  table: Table<Item>,
  request: PageRequest,
  filters: SqlCondition[] = []
): Promise<Page<Item>> {
  const { limit } = request;
  let { cursor } = request;
  const items: Item[] = [];
  let hasMoreRows = true;
  while (hasMoreRows) {
    const rows = await driver.query(buildPageQuery(table, { cursor, limit }, filters));
    for (const row of rows) {
      const item = decodeRow(table.schema, row);
      if (item !== null) {
        if (items.length === limit) return { items, nextCursor: cursor };
        items.push(item);
      }
      cursor = JSON.stringify([row[table.sortColumn], row[table.keyColumn]]);
    }
    hasMoreRows = rows.length > limit;
  }
  return { items, nextCursor: null };
}
