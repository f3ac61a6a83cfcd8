import type { Piece } from '@linden/shared';

import { Notice } from '@/components/ui';
import { useAnnouncement, useDebouncedValue } from '@/hooks';

import { PieceList } from './PieceList';
import { useShownPieces } from './useShownPieces';

const ANNOUNCEMENT_DELAY_MS = 1000;
const NO_RESULTS_MESSAGE =
  'Nothing here matches those words. Try saying it another way, or choose a topic.';

/** Without scenes: eight of them are hundreds of native views, which a keystroke can replace. */
export function SearchResults({ pieces }: { pieces: readonly Piece[] }) {
  const [firstPiece, ...otherPieces] = useShownPieces(pieces);
  const announcement = firstPiece ? `First result: ${firstPiece.title}` : NO_RESULTS_MESSAGE;
  useAnnouncement(useDebouncedValue(announcement, ANNOUNCEMENT_DELAY_MS));

  if (!firstPiece) return <Notice icon="magnify" tintName="sky" message={NO_RESULTS_MESSAGE} />;
  if (firstPiece.id !== 'helpNow') return <PieceList pieces={pieces} showsScenes={false} />;
  return (
    <>
      <PieceList pieces={[firstPiece]} tintName="peach" />
      {otherPieces.length > 0 && <PieceList pieces={otherPieces} showsScenes={false} />}
    </>
  );
}
