import { READINGS, type Reading } from '@linden/shared';

import { PieceList } from './PieceList';

export function ReadingList({ category }: { category: Reading['category'] }) {
  return <PieceList pieces={READINGS.filter((reading) => reading.category === category)} />;
}
