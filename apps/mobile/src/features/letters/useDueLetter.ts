import type { JournalEntry } from '@linden/shared';
import { useCallback } from 'react';

import { useCurrentHour, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/** Returns the oldest letter to herself whose day has come: null if none, undefined while loading. */
export function useDueLetter(): JournalEntry | null | undefined {
  const { today } = useCurrentHour();
  const getDueLetter = useCallback(
    async ({ journalEntry }: Repository) => {
      const [letter] = await journalEntry.list({ kind: 'selfLetter', returnDate: { max: today } });
      return letter ?? null;
    },
    [today]
  );
  return useRepositoryQuery(['journalEntry'], getDueLetter).data;
}
