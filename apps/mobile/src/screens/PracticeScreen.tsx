import { getPractice } from '@linden/shared';

import { CalmPracticePage, ContentWarningGate, HardMomentPage } from '@/features/guides';
import { NextPieces } from '@/features/library';
import { NightPlayer } from '@/features/nights';
import type { ScreenProps } from '@/types/routes';

/** Navigating here from this screen replaces its params, so each page is keyed by practice. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { practiceId, autoplay = false } = route.params;
  const practice = getPractice(practiceId);
  switch (practice.category) {
    case 'hardMoment':
      return (
        <ContentWarningGate key={practiceId} content={practice}>
          <HardMomentPage
            practice={practice}
            autoplay={autoplay}
            links={practice.nextIds && <NextPieces pieceIds={practice.nextIds} />}
          />
        </ContentWarningGate>
      );
    case 'calm':
      return <CalmPracticePage key={practiceId} practice={practice} autoplay={autoplay} />;
    case 'night':
      return <NightPlayer key={practiceId} choiceId={practiceId} autoplay={autoplay} />;
  }
}
