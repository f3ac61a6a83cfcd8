import type { NightPractice } from '@linden/shared';

import { AppText, Column, Page } from '@/components/ui';
import { useAccessMode } from '@/hooks';

import { GuideScene } from '../GuideScene';
import { Caption } from '../player/Caption';
import { PlayerControls } from '../player/PlayerControls';
import { Transcript } from '../player/Transcript';
import { useSessionWriter } from '../sessions/useSessionWriter';
import { FavoriteSwitch } from './FavoriteSwitch';
import { usePracticePlayback } from './usePracticePlayback';

export function NightPracticePage({ practice }: { practice: NightPractice }) {
  const isRestricted = useAccessMode() === 'restricted';
  const playback = usePracticePlayback(practice.audioAsset);
  useSessionWriter(playback, { kind: 'guided', practiceId: practice.id });

  const introduction = (
    <Column gap={8}>
      <AppText variant="prose">{practice.summary}</AppText>
      <AppText color="textMuted">
        Leave this screen on while you listen. When the voice ends, your phone can go to sleep by
        itself.
      </AppText>
    </Column>
  );
  return (
    <Page footer={<PlayerControls playback={playback} />}>
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      <GuideScene sceneId={practice.id} />
      <Caption playback={playback} placeholder={introduction} />
      {!isRestricted && <FavoriteSwitch practiceId={practice.id} />}
      <Transcript audioAsset={practice.audioAsset} />
    </Page>
  );
}
