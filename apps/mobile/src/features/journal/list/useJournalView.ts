import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/store';

import { isEntryHidden, type JournalView } from './journalQueries';

/**
 * The search or month to which the list is narrowed. A new listKey remounts the list, which
 * empties the search field and scrolls to the top.
 */
export function useJournalView() {
  const { repository } = useServices();
  const [view, setView] = useState<JournalView>({ searchText: '', startMonth: null });
  const [listKey, setListKey] = useState(0);
  const openedEntryId = useRef<string>(null);
  const isNarrowed = view.searchText !== '' || view.startMonth !== null;

  const setSearchText = useCallback((searchText: string) => {
    setView((current) =>
      current.searchText === searchText ? current : { ...current, searchText }
    );
  }, []);

  const setStartMonth = useCallback((startMonth: string | null) => {
    setView({ searchText: '', startMonth });
    setListKey((key) => key + 1);
  }, []);

  const trackOpenedEntry = useCallback((entryId: string) => {
    openedEntryId.current = entryId;
  }, []);

  // An entry that she edited out of the view would look deleted, so the whole list returns.
  useFocusEffect(
    useCallback(() => {
      const entryId = openedEntryId.current;
      openedEntryId.current = null;
      if (entryId === null || !isNarrowed) return;
      isEntryHidden(repository, entryId, view).then(
        (isHidden) => isHidden && setStartMonth(null),
        () => setStartMonth(null)
      );
    }, [isNarrowed, repository, setStartMonth, view])
  );

  return { view, listKey, isNarrowed, setSearchText, setStartMonth, trackOpenedEntry };
}
