import type { declarations } from './declarations';
import type { DeclaredRecord } from './declareRecord';

type Declarations = typeof declarations;

export type RecordType = keyof Declarations;

type TypesDeclaredWith<Rules> = {
  [Type in RecordType]: Declarations[Type] extends Rules ? Type : never;
}[RecordType];

export type CachedRecordType = TypesDeclaredWith<{ isCached: true }>;
export type SettingsType = TypesDeclaredWith<{ defaults: object }>;

export type RecordMap = { [Type in RecordType]: DeclaredRecord<Declarations[Type]> };

export type RecordSchemas = {
  [Type in RecordType]: ReturnType<Declarations[Type]['createSchema']>;
};

export type RecordLists = { [Type in RecordType]: RecordMap[Type][] };

/** A record as code that serves every type sees it. */
export type AnyRecord = Record<string, unknown>;

export type RecordSave<Types extends RecordType = RecordType> = {
  [Type in Types]: { operation: 'save'; type: Type; record: RecordMap[Type] };
}[Types];

export type RecordChange = RecordSave | { operation: 'delete'; type: RecordType; id: string };
