import { useEffect, useState } from 'react';

import { SearchInput } from '@/components/ui';

const SEARCH_DELAY_MS = 200;

/** Owns the typed text, so that a keystroke does not render the list. onSearch must be stable. */
export function SearchField({ onSearch }: { onSearch: (searchText: string) => void }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text.trim()), text === '' ? 0 : SEARCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <SearchInput accessibilityLabel="Search your journal" value={text} onChangeText={setText} />
  );
}
