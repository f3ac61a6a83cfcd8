import { isHighIntensity } from '@linden/shared';

import { AppText, Column, GroundingOffer, Reveal } from '@/components/ui';
import { usePlaybackState, type RecordedPlayback } from '@/features/player';

import { IntensityScale } from './IntensityScale';

export function AfterRating({ recording }: { recording: RecordedPlayback }) {
  const { playback, recorder, intensityAfter, rateAfter } = recording;
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');

  return (
    <>
      <Column>
        <Reveal isActive={hasEnded}>
          <IntensityScale
            label="How strong is the feeling now?"
            value={intensityAfter}
            onChange={rateAfter}
          />
        </Reveal>
        <AppText color="textMuted">
          Answer only if you want to. It is not a score, and a stronger feeling is no failure.
        </AppText>
      </Column>
      {isHighIntensity(intensityAfter) && (
        <GroundingOffer excludedPracticeId={recorder.session?.practiceId} />
      )}
    </>
  );
}
