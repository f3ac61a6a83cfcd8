import { getPiece, html, type Html, type Piece } from '../../packages/shared/src';

const CHAPTER_IDS_BY_KIND: Record<Piece['kind'], string> = {
  lesson: 'lessons',
  practice: 'practices',
  reading: 'readings',
  prompt: 'writing',
  tool: 'tools',
};

/** Formats ("reading", "panicAttacks") as "reading-panic-attacks". */
export function createReference(...parts: (string | number)[]): string {
  return parts
    .join('-')
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .replace(/([A-Z])([A-Z][a-z])/g, '$1-$2')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}

export function getPieceReference(piece: Piece): string {
  return createReference(piece.kind, piece.kind === 'lesson' ? piece.order : piece.id);
}

export function formatPieceLink(pieceId: string): Html {
  const piece = getPiece(pieceId);
  const url = `${CHAPTER_IDS_BY_KIND[piece.kind]}.html#${getPieceReference(piece)}`;
  return html`<a href="${url}">${piece.title}</a>`;
}
