import type { z } from 'zod/v3';

import { mergeSettings, type MergeRule } from './mergeRules';

export type FieldName<Item> = keyof Item & string;

type FieldsOfType<Item, Value> = {
  [Field in FieldName<Item>]: Item[Field] extends Value ? Field : never;
}[FieldName<Item>];

/** How SQLite stores a field that is neither text nor a number. */
export type ColumnType = 'boolean' | 'json';

type ColumnTypes<Item> = {
  [
    Field in Exclude<FieldName<Item>, FieldsOfType<Item, string | number | null>>
  ]: Item[Field] extends boolean | null ? 'boolean' : 'json';
};

/** A foreign key. Deleting the parent deletes the records that refer to it. */
export interface Reference {
  /** The record type whose key the field holds. It must be declared before the referring type. */
  type: string;
  /** The parent, without its timestamps, for a record whose own parent is unreadable. */
  placeholder?: { id: string } & Record<string, unknown>;
}

interface BackupRules<Item> {
  /** Applies when the phone and the backup both have a record with one key. */
  merge: MergeRule<Item>;
  /** A record from the backup is dropped when a stored record has the same identity. */
  getIdentity?: (record: Item) => string;
  /** Adds to the kept record the writing of the one that merge or getIdentity dropped. */
  combine?: (kept: Item, dropped: Item) => Item;
  /** True for a record that never leaves the phone. */
  isExcluded?: (record: Item) => boolean;
  /** The type's line in the restore summary, or null for none. */
  summary: { singular: string; plural: string; isCounted?: (record: Item) => boolean } | null;
}

export interface RecordDeclaration<Item> {
  key: FieldName<Item>;
  /** Sorts records from oldest to newest. The key breaks ties. */
  order: readonly FieldName<Item>[];
  columnTypes: Partial<Record<string, ColumnType>>;
  /** A cached type is read whole at launch, so it must not grow with use. */
  isCached: boolean;
  /** The fields that can hold text that the user typed, at any depth. */
  writingFields: readonly FieldName<Item>[];
  references?: Partial<Record<FieldName<Item>, Reference>>;
  /** Null for a type that never leaves the phone. */
  backup: BackupRules<Item> | null;
  /** The values of a settings type before the user changes them. */
  defaults?: Partial<Item>;
}

type Rules<Item> = Pick<RecordDeclaration<Item>, 'writingFields' | 'references' | 'backup'> & {
  key: FieldsOfType<Item, string>;
  order: readonly FieldsOfType<Item, string | number>[];
  columnTypes: ColumnTypes<Item>;
};

/** A factory, because zod is slow to build a schema and a launch needs few of them. */
interface SchemaSource<Schema extends z.AnyZodObject = z.AnyZodObject> {
  createSchema: () => Schema;
}

export type DeclaredRecord<Declaration extends SchemaSource> = z.infer<
  ReturnType<Declaration['createSchema']>
>;

/** Checks the rules against the schema, and keeps the literal type of isCached. */
export function declareRecord<Schema extends z.AnyZodObject, IsCached extends boolean>(
  declaration: SchemaSource<Schema> & { isCached: IsCached } & NoInfer<Rules<z.infer<Schema>>>
) {
  return declaration;
}

export type SettingFields<Item> = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

type SettingsRules<Item> = Pick<Rules<Item>, 'columnTypes' | 'writingFields'> & {
  defaults: SettingFields<Item>;
  /** Returns the fields that the rule for settings does not decide. */
  mergeExceptions?: (stored: Item, incoming: Item) => Partial<Item>;
};

/** Declares a cached singleton that a restore merges field by field. */
export function declareSettings<Schema extends z.AnyZodObject>({
  mergeExceptions,
  ...declaration
}: SchemaSource<Schema> & NoInfer<SettingsRules<z.infer<Schema>>>) {
  const merge: MergeRule<z.infer<Schema>> = (stored, incoming, context) => ({
    ...mergeSettings(declaration.defaults, stored, incoming, context),
    ...mergeExceptions?.(stored, incoming),
  });
  return {
    ...declaration,
    key: 'id',
    order: [],
    isCached: true,
    backup: { merge, summary: null },
  } as const;
}
