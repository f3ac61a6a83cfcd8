import type { Piece } from '@linden/shared';
import { memo, type ComponentProps } from 'react';

import { LinkRow, RowGroup } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import type { TintName } from '@/theme';

import { SceneThumbnail } from './SceneThumbnail';
import { useOpenPiece } from './useOpenPiece';

function getRowPicture(piece: Piece): Partial<ComponentProps<typeof LinkRow>> {
  if (piece.kind === 'tool') return { icon: piece.icon, tintName: piece.tint };
  if (piece.kind === 'prompt') return { icon: 'pencil-outline', tintName: 'teal' };
  return { leading: <SceneThumbnail sceneId={piece.id} /> };
}

// Memoized, so that a keystroke renders only the results that are new.
const PieceRow = memo(function PieceRow({ piece }: { piece: Piece }) {
  const openPiece = useOpenPiece();
  const renderText = useTemplateRenderer();
  return (
    <LinkRow
      {...getRowPicture(piece)}
      label={piece.kind === 'lesson' ? `Lesson ${piece.order}: ${piece.title}` : piece.title}
      description={renderText(piece.summary)}
      onPress={() => openPiece(piece)}
    />
  );
});

export function PieceList({
  pieces,
  ...groupProps
}: {
  pieces: readonly Piece[];
  tintName?: TintName;
}) {
  return (
    <RowGroup {...groupProps}>
      {pieces.map((piece) => (
        <PieceRow key={piece.id} piece={piece} />
      ))}
    </RowGroup>
  );
}
