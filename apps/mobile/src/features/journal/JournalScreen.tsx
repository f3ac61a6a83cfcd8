import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  EmptyView,
  ModalSheet,
  Notice,
  Page,
  PagedList,
  PageTitle,
  Row,
} from '@/components/ui';
import { BackupOffer } from '@/features/backup';
import type { PageLoader } from '@/hooks';
import { gaps } from '@/theme';

import { EntryRow } from './list/EntryRow';
import { listJournalRows, type JournalRow, type JournalView } from './list/journalQueries';
import { MonthChoices } from './list/MonthChoices';
import { MonthHeading } from './list/MonthHeading';
import { SearchField } from './list/SearchField';
import { useJournalView } from './list/useJournalView';

const RELATED_LINKS = [
  { label: 'Values & Actions', routeName: 'Values' },
  { label: 'Saved thoughts', routeName: 'SavedThoughts' },
] as const;

/** One row at every text size, so that the first entry starts in view. */
function RelatedLinks() {
  const navigation = useNavigation();
  return (
    <Row gap={8}>
      {RELATED_LINKS.map(({ label, routeName }) => (
        <AppButton
          key={routeName}
          label={label}
          variant="secondary"
          maxScale={1.2}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        />
      ))}
    </Row>
  );
}

function EmptyResult({ view }: { view: JournalView }) {
  if (view.startMonth !== null) {
    return <Notice icon="calendar-search" message="All your entries are newer than this month." />;
  }
  return view.searchText === '' ? (
    <EmptyView
      sceneId="emptyJournal"
      message="Your reflections will appear here. Nothing leaves this phone."
    />
  ) : (
    <Notice
      icon="text-search"
      isAnnounced
      message="No entry has those words. Try one word, or part of a word."
    />
  );
}

export function JournalScreen() {
  const navigation = useNavigation();
  const { view, listKey, isNarrowed, setSearchText, setStartMonth, trackOpenedEntry } =
    useJournalView();
  const [sheetYear, setSheetYear] = useState<string | null>(null);
  const isSearching = view.searchText !== '';

  const loadPage: PageLoader<JournalRow> = useCallback(
    (repository, request) => listJournalRows(repository, request, view),
    [view]
  );
  const renderRow: ListRenderItem<JournalRow> = useCallback(
    ({ item: { entry, headingMonth } }) => (
      <>
        {headingMonth !== null && (
          <MonthHeading month={headingMonth} onJump={isSearching ? undefined : setSheetYear} />
        )}
        <EntryRow entry={entry} isSearchResult={isSearching} onOpen={trackOpenedEntry} />
      </>
    ),
    [isSearching, trackOpenedEntry]
  );

  function openNewEntry() {
    if (isNarrowed) setStartMonth(null);
    navigation.navigate('JournalEditor');
  }

  function selectMonth(month: string) {
    setSheetYear(null);
    setStartMonth(month);
  }

  return (
    <Page
      isScrollable={false}
      footer={<AppButton label="New entry" icon="pencil-outline" onPress={openNewEntry} />}
    >
      <PagedList
        key={listKey}
        recordType="journalEntry"
        loadPage={loadPage}
        renderItem={renderRow}
        header={
          view.startMonth === null ? (
            <>
              <PageTitle title="Journal" />
              <RelatedLinks />
              <SearchField onSearch={setSearchText} />
              {!isSearching && <BackupOffer />}
            </>
          ) : (
            <AppButton
              label="Back to the newest"
              icon="arrow-up"
              variant="secondary"
              onPress={() => setStartMonth(null)}
            />
          )
        }
        emptyView={<EmptyResult view={view} />}
      />
      {sheetYear !== null && (
        <ModalSheet isOpen title="Go to a month" onClose={() => setSheetYear(null)}>
          <MonthChoices initialYear={sheetYear} onSelect={selectMonth} />
        </ModalSheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, alignSelf: 'stretch', paddingHorizontal: gaps[8] },
});
