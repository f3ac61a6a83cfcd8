import { getPiece } from '@linden/shared';

import { TitledSection } from '@/components/ui';

import { PieceList } from './PieceList';

export function NextPieces({ pieceIds }: { pieceIds: readonly string[] }) {
  return (
    <TitledSection title="From here">
      <PieceList pieces={pieceIds.map(getPiece)} />
    </TitledSection>
  );
}
