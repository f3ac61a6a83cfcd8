import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useRecordStore, useServices } from '@/store';

import { isEntryHidden, type JournalView } from './journalQueries';

/**
 * The search or month to which the list is narrowed. A new listKey remounts the list, which
 * empties the search field and scrolls to the top.
 */
export function useJournalView() {
  const { repository } = useServices();
  const navigation = useNavigation();
  const revision = useRecordStore(({ revisions }) => revisions.journalEntry);
  const revisionAtBlur = useRef(revision);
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

  // A saved entry that the view hides would look lost, so the whole list returns.
  const widenViewIfNeeded = useEffectEvent(() => {
    const entryId = openedEntryId.current;
    openedEntryId.current = null;
    if (!isNarrowed || revision === revisionAtBlur.current) return;
    if (entryId === null) {
      setStartMonth(null);
      return;
    }
    isEntryHidden(repository, entryId, view).then(
      (isHidden) => isHidden && setStartMonth(null),
      () => setStartMonth(null)
    );
  });
  const recordRevision = useEffectEvent(() => {
    revisionAtBlur.current = revision;
  });
  useEffect(() => navigation.addListener('focus', () => widenViewIfNeeded()), [navigation]);
  useEffect(() => navigation.addListener('blur', () => recordRevision()), [navigation]);

  return { view, listKey, isNarrowed, setSearchText, setStartMonth, trackOpenedEntry };
}
