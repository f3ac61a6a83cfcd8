/** The rank of a new record. It sorts last, and records that share it sort by createdAt. */
export const UNSORTED_RANK = 1_000_000;

/**
 * Swaps the record at index with the one at index + offset, and returns the records whose rank
 * changes. A move past either end returns none.
 */
export function moveInOrder<Item extends { rank: number; updatedAt: string }>(
  items: readonly Item[],
  index: number,
  offset: -1 | 1,
  updatedAt: string
): Item[] {
  const movedItem = items[index];
  const displacedItem = items[index + offset];
  if (!movedItem || !displacedItem) return [];

  const reordered = [...items];
  reordered[index] = displacedItem;
  reordered[index + offset] = movedItem;
  return reordered.flatMap((item, rank) =>
    item.rank === rank ? [] : [{ ...item, rank, updatedAt }]
  );
}
