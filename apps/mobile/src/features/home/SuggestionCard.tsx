import {
  getPiece,
  getSuggestion,
  listHelpfulPractices,
  toLocalDate,
  type CheckIn,
  type LocalDate,
} from '@linden/shared';
import { memo } from 'react';

import { LinkCard } from '@/components/cards';
import { PieceThumbnail, useOpenPiece } from '@/features/library';
import { useSessionHistory } from '@/features/whatHelps';
import { useProfile, useRecords } from '@/hooks';

interface SuggestionCardProps {
  today: LocalDate;
  latestCheckIn: CheckIn | undefined;
}

export const SuggestionCard = memo(function SuggestionCard({
  today,
  latestCheckIn,
}: SuggestionCardProps) {
  const openPiece = useOpenPiece();
  const { profile } = useProfile();
  const [lossDetails] = useRecords('lossDetails');
  const favorites = useRecords('favoritePractice');
  const sessions = useSessionHistory().data ?? [];
  const startTime = lossDetails?.updatedAt ?? profile?.createdAt;

  const suggestion = getSuggestion({
    today,
    startDate: startTime === undefined ? today : toLocalDate(new Date(startTime)),
    latestCheckIn,
    estimatedLossDate: lossDetails?.estimatedLossDate ?? null,
    circumstanceIds: lossDetails?.circumstanceIds ?? [],
    helpfulPractices: listHelpfulPractices(favorites, sessions),
  });
  if (!suggestion) return null;

  const piece = getPiece(suggestion.pieceId);
  return (
    <LinkCard
      thumbnail={<PieceThumbnail piece={piece} />}
      caption={suggestion.reason}
      title={piece.title}
      onPress={() => openPiece(piece)}
    />
  );
});
