import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, EmptyView, Notice, Page, PagedList, PageTitle, Row } from '@/components/ui';
import { BackupOffer } from '@/features/backup';
import type { PageLoader } from '@/hooks';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import { gaps } from '@/theme';

import { EntryRow } from './EntryRow';
import { SearchField } from './SearchField';

function renderEntryRow({ item }: ListRenderItemInfo<JournalEntrySummary>) {
  return <EntryRow {...item} />;
}

function RelatedLinks() {
  const navigation = useNavigation();
  return (
    <Row wraps gap={8}>
      <AppButton
        label="Values & Actions"
        variant="secondary"
        onPress={() => navigation.navigate('Values')}
        style={styles.link}
      />
      <AppButton
        label="Saved thoughts"
        variant="secondary"
        onPress={() => navigation.navigate('SavedThoughts')}
        style={styles.link}
      />
    </Row>
  );
}

function EmptyResult({ searchText }: { searchText: string }) {
  return searchText === '' ? (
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
  const [searchText, setSearchText] = useState('');
  const loadPage: PageLoader<JournalEntrySummary> = useCallback(
    (repository, request) => repository.listJournalPage(request, searchText),
    [searchText]
  );

  return (
    <Page
      isScrollable={false}
      footer={
        <AppButton
          label="New entry"
          icon="pencil-outline"
          onPress={() => navigation.navigate('JournalEditor')}
        />
      }
    >
      <PagedList
        recordType="journalEntry"
        loadPage={loadPage}
        renderItem={renderEntryRow}
        header={
          <>
            <PageTitle title="Journal" />
            <RelatedLinks />
            <SearchField onSearch={setSearchText} />
            {searchText === '' && <BackupOffer />}
          </>
        }
        emptyView={<EmptyResult searchText={searchText} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, paddingHorizontal: gaps[8] } });
