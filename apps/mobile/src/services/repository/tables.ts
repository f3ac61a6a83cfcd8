import { getFieldKind, type RecordMap, recordSchemas, type RecordType } from '@linden/shared';

import type { JournalEntrySummary } from './Repository';
import type { SqlRow, SqlStatement, SqlValue } from './SqlDriver';

/** The part of a zod object schema that a table uses. */
interface RowSchema<Item> {
  shape: Record<string, unknown>;
  parse(input: unknown): Item;
}

/** Each column has the name of its schema field. */
export interface Table<Item> {
  name: string;
  schema: RowSchema<Item>;
  keyColumn: keyof Item & string;
  /** The timestamp that orders rows. keyColumn breaks ties. */
  sortColumn: keyof Item & string;
}

const schemasByType: { [Type in RecordType]: RowSchema<RecordMap[Type]> } = recordSchemas;

function defineTable<Type extends RecordType>(
  type: Type,
  keyColumn: keyof RecordMap[Type] & string,
  sortColumn: keyof RecordMap[Type] & string
): Table<RecordMap[Type]> {
  return { name: type, schema: schemasByType[type], keyColumn, sortColumn };
}

export const RECORD_TABLES: { [Type in RecordType]: Table<RecordMap[Type]> } = {
  profile: defineTable('profile', 'id', 'createdAt'),
  preferences: defineTable('preferences', 'id', 'updatedAt'),
  reminderSetting: defineTable('reminderSetting', 'id', 'updatedAt'),
  stepProgress: defineTable('stepProgress', 'stepId', 'updatedAt'),
  stepDraft: defineTable('stepDraft', 'stepId', 'updatedAt'),
  journalEntry: defineTable('journalEntry', 'id', 'createdAt'),
  thoughtNote: defineTable('thoughtNote', 'id', 'createdAt'),
  value: defineTable('value', 'id', 'createdAt'),
  action: defineTable('action', 'id', 'createdAt'),
  exerciseSession: defineTable('exerciseSession', 'id', 'startedAt'),
  checkIn: defineTable('checkIn', 'id', 'at'),
  crisisContact: defineTable('crisisContact', 'id', 'createdAt'),
  safetyPlanItem: defineTable('safetyPlanItem', 'id', 'createdAt'),
  lossDetails: defineTable('lossDetails', 'id', 'updatedAt'),
  importantDate: defineTable('importantDate', 'id', 'createdAt'),
  favoritePractice: defineTable('favoritePractice', 'id', 'createdAt'),
};

/** Derived from journalEntry on every save, so that listing and search never read that table. */
export const JOURNAL_SUMMARY_TABLE: Table<JournalEntrySummary> = {
  name: 'journalSummary',
  schema: recordSchemas.journalEntry
    .pick({ id: true, prompt: true, localDate: true, createdAt: true })
    .extend({ firstLine: recordSchemas.journalEntry.shape.text }),
  keyColumn: 'id',
  sortColumn: 'createdAt',
};

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value);
  return value as SqlValue;
}

function decodeValue(value: SqlValue, fieldSchema: unknown): unknown {
  const fieldKind = getFieldKind(fieldSchema);
  if (fieldKind === 'boolean') return value !== 0;
  if (fieldKind === 'array') return JSON.parse(String(value));
  return value;
}

/** Returns null for an invalid row, so that it cannot hide the valid ones. */
export function decodeRow<Item>(schema: RowSchema<Item>, row: SqlRow): Item | null {
  try {
    const fields: Record<string, unknown> = {};
    for (const [column, value] of Object.entries(row)) {
      fields[column] = decodeValue(value, schema.shape[column]);
    }
    return schema.parse(fields);
  } catch {
    return null;
  }
}

export function decodeValidRows<Item>(schema: RowSchema<Item>, rows: SqlRow[]): Item[] {
  return rows.map((row) => decodeRow(schema, row)).filter((item) => item !== null);
}

export function buildSelectSql<Item>(table: Table<Item>): string {
  return `SELECT ${Object.keys(table.schema.shape).join(', ')} FROM ${table.name}`;
}

/** Not INSERT OR REPLACE, which deletes the existing row and cascades to its children. */
export function buildUpsert<Item extends object>(table: Table<Item>, item: Item): SqlStatement {
  const columns = Object.keys(item);
  const placeholders = columns.map(() => '?');
  const assignments = columns
    .filter((column) => column !== table.keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
      ON CONFLICT (${table.keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    params: Object.values(item).map(encodeValue),
  };
}
