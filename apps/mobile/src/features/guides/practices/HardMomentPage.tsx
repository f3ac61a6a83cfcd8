import type { HardMoment } from '@linden/shared';

import { AppText, Page, Paragraphs } from '@/components/ui';
import { usePlaybackState, useRecordedPlayback } from '@/features/player';
import { EmergencySigns, FavoriteSwitch } from '@/features/sessions';
import { useAccessMode } from '@/hooks';
import { useNightPalette } from '@/theme';

import { GuideFooter } from '../GuideFooter';
import { GuideScene } from '../GuideScene';
import { BeforeRating } from '../ratings/BeforeRating';
import { RatingAndTranscript } from '../ratings/RatingAndTranscript';
import { FollowUpSection } from './FollowUpSection';

interface HardMomentPageProps {
  practice: HardMoment;
  autoplay: boolean;
}

export function HardMomentPage({ practice, autoplay }: HardMomentPageProps) {
  const isRestricted = useAccessMode() === 'restricted';
  const recording = useRecordedPlayback(
    practice.audioAsset,
    { kind: 'guided', practiceId: practice.id },
    { autoplay }
  );
  const hasPlayed = usePlaybackState(recording.playback, (state) => state.hasPlayed);
  const isForNight = practice.id === 'awakeAtNight';
  useNightPalette(isForNight);

  return (
    <Page footer={<GuideFooter playback={recording.playback} />}>
      <AppText variant="title" role="heading">
        {practice.title}
      </AppText>
      <GuideScene sceneId={practice.id} />
      {!hasPlayed && <Paragraphs template={practice.recognition} />}
      {isForNight && <EmergencySigns />}
      {!isRestricted && <BeforeRating recording={recording} />}
      <RatingAndTranscript recording={recording} />
      {!isRestricted && <FollowUpSection followUp={practice.followUp} />}
      <FavoriteSwitch exerciseId={practice.id} />
    </Page>
  );
}
