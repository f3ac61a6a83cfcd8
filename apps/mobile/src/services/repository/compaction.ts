import {
  getDeclaration,
  listStrings,
  type AnyRecord,
  type RecordChange,
  type RecordType,
} from '@linden/shared';

import { encodeValue } from './rows';
import type { SqlConnection, SqlStatement } from './SqlDriver';

/*
 * secure_delete overwrites a deleted row, but not a stale copy that an earlier B-tree rebalance
 * left in the unused part of a page. Only VACUUM removes those, and it rewrites the whole file. A
 * write that removes text therefore stores a request in its own transaction, to be served later.
 */

export const REQUEST_COMPACTION_SQL = 'INSERT OR IGNORE INTO compactionRequest SELECT 1';

/**
 * Every form rewrites its draft, then deletes it on saving. That removes no text when each of the
 * draft's strings is within a record that the same transaction saves.
 */
function buildDraftRequest(key: string, transaction: readonly RecordChange[]): SqlStatement {
  const savedStrings = transaction.flatMap((change) =>
    change.operation === 'save' ? listStrings(change.record) : []
  );
  // json_tree throws for invalid JSON, which json_quote turns into one string.
  return {
    sql: `${REQUEST_COMPACTION_SQL}
      FROM draft, json_tree(iif(json_valid(fields), fields, json_quote(fields))) AS node
      WHERE draft.id = ? AND node.type = 'text' AND instr(?, trim(node.atom)) = 0`,
    params: [key, savedStrings.join('\n')],
  };
}

/**
 * Returns the statements to run before the row with this key is replaced by nextRecord, or deleted
 * when that is null. They request a compaction unless all of the row's writing is kept.
 */
export function buildCompactionRequest(
  type: RecordType,
  key: string,
  nextRecord: AnyRecord | null,
  transaction: readonly RecordChange[]
): SqlStatement[] {
  if (type === 'draft') return [buildDraftRequest(key, transaction)];
  const { writingFields, key: keyColumn } = getDeclaration(type);
  if (writingFields.length === 0) return [];
  const removalTests = writingFields.map((field) => `instr(?, "${field}") = 0`).join(' OR ');
  return [
    {
      sql: `${REQUEST_COMPACTION_SQL} FROM "${type}" WHERE "${keyColumn}" = ? AND (${removalTests})`,
      params: [key, ...writingFields.map((field) => encodeValue(nextRecord?.[field]) ?? '')],
    },
  ];
}

/** The caller must exclude writes. The request is cleared last, so a kill does not cancel it. */
export async function compactIfRequested(connection: SqlConnection): Promise<void> {
  const requests = await connection.query({ sql: 'SELECT 1 FROM compactionRequest' });
  if (requests.length === 0) return;
  await connection.query({ sql: 'VACUUM' });
  await connection.batch([{ sql: 'DELETE FROM compactionRequest' }]);
}
