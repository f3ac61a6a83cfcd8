import { indexNextPieces, searchPieces, type Piece } from '@linden/shared';
import { useEffect, useMemo } from 'react';

/** Returns null for a blank query. The index is built in short tasks from the time of mounting. */
export function usePieceSearch(query: string): Piece[] | null {
  useEffect(() => {
    let timeout = setTimeout(function indexBatch() {
      if (indexNextPieces()) timeout = setTimeout(indexBatch, 0);
    }, 0);
    return () => clearTimeout(timeout);
  }, []);

  return useMemo(() => (query.trim() === '' ? null : searchPieces(query)), [query]);
}
