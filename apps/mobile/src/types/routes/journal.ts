import type { EntryKind } from '@linden/shared';

export type RememberedKind = Extract<EntryKind, 'memory' | 'partnerLetter'>;

export type JournalRoutes = {
  JournalEditor:
    { entryId?: string; prompt?: string; kind?: EntryKind; starter?: string } | undefined;
  Letter: { entryId: string };
  Remembering: undefined;
  RememberedEntries: { kind: RememberedKind };
  Starters: { kind: RememberedKind };
  PrintMemories: undefined;
};
