import {
  countRecords,
  createSliceReporter,
  getDeclaration,
  readRecordLists,
  RECORD_TYPES,
  UPGRADES,
  type AnyRecord,
  type ProgressListener,
  type RawRecordLists,
} from '@linden/shared';

import type { SchemaLayout } from '../migrations';
import { decodeRow } from '../rows';
import type { SqlValue } from '../SqlDriver';
import type { SqliteFile } from './sqliteFile';

/** The rows of each leaf page, by page number. */
type LeafPages = Map<number, SqlValue[][]>;

interface RecordTable {
  type: string;
  decodeValues: (values: SqlValue[]) => AnyRecord;
  columnCount: number;
}

/** Schema rows are (type, name, table name, root page, SQL), on whichever page they survive. */
function findRootPages(leafPages: LeafPages): Map<string, number> {
  const rootPages = new Map<string, number>();
  for (const rows of leafPages.values()) {
    for (const [kind, name, , rootPage] of rows) {
      if (kind === 'table' && typeof rootPage === 'number') rootPages.set(String(name), rootPage);
    }
  }
  return rootPages;
}

/** Without a usable header, chooses the newest version that has all of the file's tables. */
function findLayout(file: SqliteFile, tableNames: string[], layouts: SchemaLayout[]) {
  const layout =
    layouts.find(({ version }) => version === file.userVersion) ??
    layouts.findLast(({ columnsByTable }) =>
      tableNames.every((name) => columnsByTable.has(name))
    ) ??
    layouts.at(-1);
  if (!layout) throw new Error('layouts is empty');
  return layout;
}

function listRecordTables({ version, columnsByTable }: SchemaLayout): RecordTable[] {
  const columnTypesByType =
    UPGRADES[version - 1]?.previousColumnTypes ??
    Object.fromEntries(RECORD_TYPES.map((type) => [type, getDeclaration(type).columnTypes]));
  return Object.entries(columnTypesByType).map(([type, columnTypes]) => {
    const columns = columnsByTable.get(type) ?? [];
    function decodeValues(values: SqlValue[]) {
      const entries = columns.map((column, index) => [column, values[index] ?? null] as const);
      return decodeRow(Object.fromEntries(entries), columnTypes);
    }
    return { type, decodeValues, columnCount: columns.length };
  });
}

/** Returns the pages under rootPage that have no children: leaves, and damaged pages. */
function listTerminalPages(file: SqliteFile, rootPage: number): number[] {
  const terminalPages: number[] = [];
  // A set visits what is added during iteration, and only once, even if pointers form a cycle.
  const reachedPages = new Set([rootPage]);
  for (const pageNumber of reachedPages) {
    const childPages = file.listChildPages(pageNumber);
    if (childPages.length === 0) terminalPages.push(pageNumber);
    for (const childPage of childPages) reachedPages.add(childPage);
  }
  return terminalPages;
}

/** Identifies a page that no table reaches by the first row that is valid in exactly one table. */
async function identifyTable(rows: SqlValue[][], candidates: RecordTable[], version: number) {
  for (const values of rows) {
    const matches: RecordTable[] = [];
    for (const table of candidates.filter(({ columnCount }) => columnCount === values.length)) {
      const lists = { [table.type]: [table.decodeValues(values)] };
      if (countRecords((await readRecordLists(lists, version)).records) > 0) matches.push(table);
    }
    if (matches.length === 1) return matches[0];
  }
  return undefined;
}

/** Returns the rows of every intact page, by record type, with their schema version. */
export async function extractRecords(
  file: SqliteFile,
  layouts: SchemaLayout[],
  onProgress: ProgressListener
): Promise<{ lists: RawRecordLists; version: number }> {
  // Each page is reported twice: when it is read, and when it is assigned to a table.
  const reportSlice = createSliceReporter(file.leafPageNumbers.length * 2, onProgress);
  const unassignedPages: LeafPages = new Map();
  for (const pageNumber of file.leafPageNumbers) {
    unassignedPages.set(pageNumber, file.readRows(pageNumber));
    await reportSlice(1);
  }

  const lists: RawRecordLists = {};
  async function assignPage(pageNumber: number, table: RecordTable | undefined) {
    const rows = unassignedPages.get(pageNumber) ?? [];
    unassignedPages.delete(pageNumber);
    if (table) (lists[table.type] ??= []).push(...rows.map(table.decodeValues));
    await reportSlice(1);
  }

  const rootPages = findRootPages(unassignedPages);
  const layout = findLayout(file, [...rootPages.keys()], layouts);
  const damagedTables: RecordTable[] = [];
  for (const table of listRecordTables(layout)) {
    // Page 0 does not exist, so a table without a schema row counts as damaged.
    const pageNumbers = listTerminalPages(file, rootPages.get(table.type) ?? 0);
    const isIntact = pageNumbers.every((pageNumber) =>
      unassignedPages.get(pageNumber)?.every((values) => values.length === table.columnCount)
    );
    if (!isIntact) damagedTables.push(table);
    for (const pageNumber of pageNumbers) await assignPage(pageNumber, table);
  }
  // secure_delete zeroes every freed page, so no deleted row is among these.
  for (const [pageNumber, rows] of unassignedPages) {
    await assignPage(pageNumber, await identifyTable(rows, damagedTables, layout.version));
  }
  return { lists, version: layout.version };
}
