import type { LocalDate } from '@linden/shared';

import { useCommit } from '@/hooks';
import { useServices } from '@/store';

/** Returns a function that sets a letter's returnDate. It rereads the letter, to keep later edits. */
export function useReturnDateWriter(entryId: string) {
  const { repository } = useServices();
  const commit = useCommit();

  return (returnDate: LocalDate | null) =>
    commit(async () => {
      const letter = await repository.journalEntry.get(entryId);
      if (!letter) return [];
      const record = { ...letter, returnDate, updatedAt: new Date().toISOString() };
      return [{ operation: 'save', type: 'journalEntry', record }];
    });
}
