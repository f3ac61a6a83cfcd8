import type { Piece } from '@linden/shared';
import { memo } from 'react';

import { LinkRow, RowGroup } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import type { TintName } from '@/theme';

import { GlyphThumbnail, SceneThumbnail } from './SceneThumbnail';
import { useOpenPiece } from './useOpenPiece';
import { useShownPieces } from './useShownPieces';

export function PieceThumbnail({ piece }: { piece: Piece }) {
  if (piece.kind === 'tool') return <GlyphThumbnail icon={piece.icon} tintName={piece.tint} />;
  if (piece.kind === 'prompt') return <GlyphThumbnail icon="pencil-outline" tintName="teal" />;
  return <SceneThumbnail sceneId={piece.id} />;
}

// Memoized, so that a keystroke renders only the results that are new.
const PieceRow = memo(function PieceRow({ piece }: { piece: Piece }) {
  const openPiece = useOpenPiece();
  const renderText = useTemplateRenderer();
  return (
    <LinkRow
      leading={<PieceThumbnail piece={piece} />}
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
      {useShownPieces(pieces).map((piece) => (
        <PieceRow key={piece.id} piece={piece} />
      ))}
    </RowGroup>
  );
}
