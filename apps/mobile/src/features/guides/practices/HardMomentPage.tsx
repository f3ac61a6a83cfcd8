import type { HardMoment } from '@linden/shared';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { AppText, Page, Paragraphs } from '@/components/ui';
import { useAccessMode } from '@/hooks';

import { GuideScene } from '../GuideScene';
import { Caption } from '../player/Caption';
import { PlayerControls } from '../player/PlayerControls';
import { Transcript } from '../player/Transcript';
import { usePlaybackState } from '../player/usePlayback';
import { AfterRating } from '../sessions/AfterRating';
import { BeforeRating } from '../sessions/BeforeRating';
import { useSessionWriter } from '../sessions/useSessionWriter';
import { FavoriteSwitch } from './FavoriteSwitch';
import { FollowUpSection } from './FollowUpSection';
import { usePracticePlayback } from './usePracticePlayback';

export function HardMomentPage({ practice }: { practice: HardMoment }) {
  const isRestricted = useAccessMode() === 'restricted';
  const scrollRef = useRef<ScrollView>(null);
  const playback = usePracticePlayback(practice.audioAsset);
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');
  const [intensityBefore, setIntensityBefore] = useState<number | null>(null);
  const [intensityAfter, setIntensityAfter] = useState<number | null>(null);
  useSessionWriter(playback, {
    kind: 'guided',
    practiceId: practice.id,
    intensityBefore,
    intensityAfter,
  });

  return (
    <Page
      showsSafetyBanner={!isRestricted}
      scrollRef={scrollRef}
      footer={<PlayerControls playback={playback} />}
    >
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      <GuideScene sceneId={practice.id} />
      <Caption playback={playback} />
      {!hasEnded && <Paragraphs template={practice.recognition} />}
      {!isRestricted && (
        <>
          <BeforeRating
            playback={playback}
            value={intensityBefore}
            onChange={setIntensityBefore}
            scrollRef={scrollRef}
          />
          <AfterRating
            playback={playback}
            value={intensityAfter}
            onChange={setIntensityAfter}
            scrollRef={scrollRef}
          />
          <FollowUpSection followUp={practice.followUp} />
          <FavoriteSwitch practiceId={practice.id} />
        </>
      )}
      <Transcript audioAsset={practice.audioAsset} />
    </Page>
  );
}
