import searches from './everydaySearches.json';
import { getPiece } from './pieces';
import { searchPieces } from './searchPieces';

// The queries were model-written, and their results model-labelled, without sight of the search terms.

const searchTopIds = (query) =>
  searchPieces(query)
    .slice(0, 3)
    .map((piece) => piece.id);

it('expects only pieces that exist', () => {
  expect(() => searches.flatMap(({ expectedIds }) => expectedIds).map(getPiece)).not.toThrow();
});

it('finds an expected piece in the first three results of at least 90 of 100 searches', () => {
  const hits = searches.filter(({ query, expectedIds }) =>
    searchTopIds(query).some((id) => expectedIds.includes(id))
  );
  expect(searches).toHaveLength(100);
  expect(hits.length).toBeGreaterThanOrEqual(90);
});

it.each(searches.filter(({ expectedIds }) => expectedIds.join() === 'helpNow'))(
  'ranks Help now first for "$query"',
  ({ query }) => {
    expect(searchTopIds(query)[0]).toBe('helpNow');
  }
);
