import type { Piece } from '@linden/shared';

import { useSettings } from '@/hooks';

/** Leaves out Remembering while she has it switched off. */
export function useShownPieces(pieces: readonly Piece[]): readonly Piece[] {
  const [{ isShown }] = useSettings('rememberingSettings');
  return isShown ? pieces : pieces.filter(({ id }) => id !== 'remembering');
}
