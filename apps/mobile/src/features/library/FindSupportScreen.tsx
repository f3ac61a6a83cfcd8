import { getPiece } from '@linden/shared';
import { useState } from 'react';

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

export function FindSupportScreen() {
  const { isLargeText } = useAppTheme();
  const [query, setQuery] = useState('');
  const results = usePieceSearch(query);

  return (
    <Page>
      <CollapsibleTitle />
      <SearchInput
        accessibilityLabel="Search in your own words"
        placeholder={isLargeText ? 'Search' : 'Search in your own words'}
        value={query}
        onChangeText={setQuery}
      />
      {results && <SearchResults pieces={results} />}
      {!results?.length && <TopicGrid />}
      {!results && (
        <TitledSection title="More that can help">
          <PieceList pieces={TOOL_IDS.map(getPiece)} />
        </TitledSection>
      )}
    </Page>
  );
}
