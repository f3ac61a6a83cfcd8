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
import { useProfile, useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

async function hasTaskListAnswer(repository: Repository): Promise<boolean> {
  return (await repository.paperworkAnswer.count({}, 1)) > 0;
}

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
  const sessions = useSessionHistory().data;
  const hasStartedTaskList = useRepositoryQuery(['paperworkAnswer'], hasTaskListAnswer).data;
  // Either result can change the suggestion.
  if (sessions === undefined || hasStartedTaskList === undefined) return null;

  const startTime = lossDetails?.updatedAt ?? profile?.createdAt;
  const suggestion = getSuggestion({
    today,
    startDate: startTime === undefined ? today : toLocalDate(new Date(startTime)),
    latestCheckIn,
    estimatedLossDate: lossDetails?.estimatedLossDate ?? null,
    circumstanceIds: lossDetails?.circumstanceIds ?? [],
    helpfulPractices: listHelpfulPractices(favorites, sessions),
    hasStartedTaskList,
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
