import { getPiece } from '@linden/shared';
import { useState } from 'react';
import { View } from 'react-native';

import { Page, PageTitle, SearchInput, TitledSection, useIsPageCramped } from '@/components/ui';
import { useAppTheme } from '@/theme';

import { PieceList } from './PieceList';
import { SearchResults } from './SearchResults';
import { TopicGrid } from './TopicGrid';
import { usePieceSearch } from './usePieceSearch';

/** Listed here as well as in their topics, so that their own pages are within three taps of Home. */
const TOOL_IDS = ['thingsToSortOut', 'supportServices', 'doctorNote', 'notEased'];

/** Hidden while the keyboard covers most of the page, to keep the first result visible. */
function CollapsibleTitle() {
  return !useIsPageCramped() && <PageTitle title="Find support" />;
}

/** Owns the query, so that a keystroke does not render the page's frame. */
function PieceSearch() {
  const { isLargeText } = useAppTheme();
  const [query, setQuery] = useState('');
  const results = usePieceSearch(query);

  return (
    <>
      <SearchInput
        accessibilityLabel="Search in your own words"
        placeholder={isLargeText ? 'Search' : 'Search in your own words'}
        value={query}
        onChangeText={setQuery}
      />
      {results && <SearchResults pieces={results} />}
      {/* Stays mounted, because it can return and leave again with each letter of a word. */}
      <View style={{ display: results?.length ? 'none' : 'flex' }}>
        <TopicGrid />
      </View>
      {!results && (
        <TitledSection title="More that can help">
          <PieceList pieces={TOOL_IDS.map(getPiece)} />
        </TitledSection>
      )}
    </>
  );
}

export function FindSupportScreen() {
  return (
    <Page>
      <CollapsibleTitle />
      <PieceSearch />
    </Page>
  );
}
