import type { CalmPractice } from '@linden/shared';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { AppText, Page, Paragraphs } from '@/components/ui';
import { useAccessMode } from '@/hooks';

import { BodyScanCard } from '../bodyScan/BodyScanCard';
import { GuideScene } from '../GuideScene';
import { Caption } from '../player/Caption';
import { PlayerControls } from '../player/PlayerControls';
import { Transcript } from '../player/Transcript';
import { AfterRating } from '../sessions/AfterRating';
import { useSessionWriter } from '../sessions/useSessionWriter';
import { FavoriteSwitch } from './FavoriteSwitch';
import { usePracticePlayback } from './usePracticePlayback';

export function CalmPracticePage({ practice }: { practice: CalmPractice }) {
  const isBodyScan = practice.id === 'shortBodyScan';
  const isRestricted = useAccessMode() === 'restricted';
  const scrollRef = useRef<ScrollView>(null);
  const playback = usePracticePlayback(practice.audioAsset);
  const [intensityAfter, setIntensityAfter] = useState<number | null>(null);
  useSessionWriter(playback, {
    kind: isBodyScan ? 'bodyScan' : 'quickCalm',
    practiceId: practice.id,
    intensityAfter,
  });

  return (
    <Page scrollRef={scrollRef} footer={<PlayerControls playback={playback} />}>
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      {isBodyScan ? <BodyScanCard playback={playback} /> : <GuideScene sceneId={practice.id} />}
      <Caption playback={playback} placeholder={<Paragraphs template={practice.summary} />} />
      {!isRestricted && (
        <>
          <AfterRating
            playback={playback}
            value={intensityAfter}
            onChange={setIntensityAfter}
            scrollRef={scrollRef}
          />
          <FavoriteSwitch practiceId={practice.id} />
        </>
      )}
      <Transcript audioAsset={practice.audioAsset} />
    </Page>
  );
}
