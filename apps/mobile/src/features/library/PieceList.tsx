import type { Piece } from '@linden/shared';
import { memo } from 'react';

import { LinkRow, RowGroup } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import type { TintName } from '@/theme';

import { GlyphThumbnail, SceneThumbnail } from './SceneThumbnail';
import { useOpenPiece } from './useOpenPiece';
import { useShownPieces } from './useShownPieces';

const KIND_GLYPHS = {
  lesson: { icon: 'book-open-page-variant-outline', tintName: 'amber' },
  reading: { icon: 'book-open-outline', tintName: 'sky' },
  practice: { icon: 'headphones', tintName: 'violet' },
  prompt: { icon: 'pencil-outline', tintName: 'teal' },
} as const;

interface PieceProps {
  piece: Piece;
  /** When false, the icon of the piece's kind replaces its scene. */
  showsScene?: boolean;
}

export function PieceThumbnail({ piece, showsScene = true }: PieceProps) {
  if (piece.kind === 'tool') return <GlyphThumbnail icon={piece.icon} tintName={piece.tint} />;
  if (piece.kind === 'prompt' || !showsScene)
    return <GlyphThumbnail {...KIND_GLYPHS[piece.kind]} />;
  return <SceneThumbnail sceneId={piece.id} />;
}

// Memoized, so that a keystroke renders only the results that are new.
const PieceRow = memo(function PieceRow({ piece, showsScene }: Required<PieceProps>) {
  const openPiece = useOpenPiece();
  const renderText = useTemplateRenderer();
  return (
    <LinkRow
      leading={<PieceThumbnail piece={piece} showsScene={showsScene} />}
      label={piece.kind === 'lesson' ? `Lesson ${piece.order}: ${piece.title}` : piece.title}
      description={renderText(piece.summary)}
      onPress={() => openPiece(piece)}
    />
  );
});

interface PieceListProps {
  pieces: readonly Piece[];
  showsScenes?: boolean;
  tintName?: TintName;
}

export function PieceList({ pieces, showsScenes = true, ...groupProps }: PieceListProps) {
  return (
    <RowGroup {...groupProps}>
      {useShownPieces(pieces).map((piece) => (
        <PieceRow key={piece.id} piece={piece} showsScene={showsScenes} />
      ))}
    </RowGroup>
  );
}
