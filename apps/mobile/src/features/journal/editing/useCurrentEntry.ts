import { useState } from 'react';

export interface EntryTarget {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** The prompt of a new entry. */
  prompt: string | null;
}

/** Which entry a screen is editing. Use openCount as the form's key, so that each gets its own. */
export function useCurrentEntry(initialTarget: EntryTarget) {
  const [current, setCurrent] = useState({ ...initialTarget, openCount: 0 });
  const openEntry = (target: EntryTarget) =>
    setCurrent(({ openCount }) => ({ ...target, openCount: openCount + 1 }));
  return { ...current, openEntry };
}
