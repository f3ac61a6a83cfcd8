import type { EntryKind } from '@linden/shared';
import { useState } from 'react';

/** What a new entry starts with. */
export interface EntryDefaults {
  prompt?: string | null;
  /** Defaults to the kind of the prompt. */
  kind?: EntryKind;
  /** The first words of a sentence, for her to finish. */
  starter?: string;
}

export interface EntryTarget {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  defaults: EntryDefaults;
}

/** Which entry a screen is editing. Use openCount as the form's key, so that each gets its own. */
export function useCurrentEntry(initialTarget: EntryTarget) {
  const [current, setCurrent] = useState({ ...initialTarget, openCount: 0 });
  const openEntry = (target: EntryTarget) =>
    setCurrent(({ openCount }) => ({ ...target, openCount: openCount + 1 }));
  return { ...current, openEntry };
}
