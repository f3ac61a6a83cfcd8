import type { AnyRecord } from '@linden/shared';

import type { FieldBounds, RecordFilter } from './Repository';
import { encodeValue } from './rows';
import type { SqlStatement } from './SqlDriver';

export type SqlCondition = Required<SqlStatement>;

const BOUND_OPERATORS = { min: '>=', max: '<=', not: 'IS NOT' } as const;

function buildComparison(field: string, operator: string, value: unknown): SqlCondition {
  // A literal NULL lets SQLite choose a partial index.
  return value === null
    ? { sql: `"${field}" ${operator} NULL`, params: [] }
    : { sql: `"${field}" ${operator} ?`, params: [encodeValue(value)] };
}

export function buildFilterConditions(filter: RecordFilter<AnyRecord> = {}): SqlCondition[] {
  return Object.entries(filter).flatMap(([field, expected]) => {
    if (expected === null) return buildComparison(field, 'IS', null);
    if (typeof expected !== 'object') return buildComparison(field, '=', expected);
    return Object.entries(expected).map(([bound, value]) =>
      buildComparison(field, BOUND_OPERATORS[bound as keyof FieldBounds<unknown>], value)
    );
  });
}

export function joinConditions(conditions: readonly SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    params: conditions.flatMap(({ params }) => params),
  };
}
