import type { CalmPractice } from '@linden/shared';

import { AppText, Page, Paragraphs } from '@/components/ui';
import { useHasStarted, useRecordedPlayback } from '@/features/player';
import { FavoriteSwitch } from '@/features/sessions';

import { BodyScanCard } from '../bodyScan/BodyScanCard';
import { GuideFooter } from '../GuideFooter';
import { GuideScene } from '../GuideScene';
import { RatingAndTranscript } from '../ratings/RatingAndTranscript';

interface CalmPracticePageProps {
  practice: CalmPractice;
  autoplay: boolean;
}

export function CalmPracticePage({ practice, autoplay }: CalmPracticePageProps) {
  const isBodyScan = practice.id === 'shortBodyScan';
  const recording = useRecordedPlayback(
    practice.audioAsset,
    { kind: isBodyScan ? 'bodyScan' : 'quickCalm', practiceId: practice.id },
    { autoplay }
  );
  const { playback } = recording;
  const hasStarted = useHasStarted(playback);

  return (
    <Page
      footer={
        <GuideFooter
          playback={playback}
          isBodyScan={isBodyScan}
          intensityAfter={recording.intensityAfter}
        />
      }
    >
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      {isBodyScan ? <BodyScanCard playback={playback} /> : <GuideScene sceneId={practice.id} />}
      {!hasStarted && !autoplay && <Paragraphs template={practice.summary} />}
      <RatingAndTranscript recording={recording} />
      <FavoriteSwitch exerciseId={practice.id} />
    </Page>
  );
}
